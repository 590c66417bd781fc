# friend_kind, guard, collector, racer, sleeper and gap are masculine singular nouns.
space:
  friend: Tuerca
  friend_kind: robot
  start: pasea por la Luna
  scenery: Las estrellas brillan cerca [, y] un planeta pasa rodando
  nest: el Planeta Peludo
  guard: marciano
  collector: piloto de platillos
  racer: cometa
  sleeper: satélite
  object: un telescopio
  gap: agujero negro
  snack: queso de luna
  sound: grrr
  clue: le sale un pelo morado
  parent: monstruo
  parent_look: tiene el pelo morado
  baby_action: ruge como un gatito
ocean:
  friend: Pinzas
  friend_kind: cangrejo
  start: bucea en el mar
  scenery: Las algas bailan despacio [, y] un pez pasa silbando
  nest: la Isla Redonda
  guard: tiburón
  collector: pulpo
  racer: delfín
  sleeper: cachalote
  object: una caracola
  gap: remolino
  snack: pastel de algas
  sound: glu glu
  clue: trata de nadar un poco
  parent: tortuga
  parent_look: tiene un caparazón enorme
  baby_action: nada en un charquito
jungle:
  friend: Mango
  friend_kind: loro
  start: explora la selva
  scenery: Las ranas cantan fuerte [, y] una mariposa pasa volando
  nest: la Laguna Verde
  guard: gorila
  collector: mono
  racer: leopardo
  sleeper: elefante
  object: una brújula
  gap: barranco
  snack: pan de coco
  sound: ñam ñam
  clue: trata de morder una hoja
  parent: cocodrilo
  parent_look: tiene ochenta dientes
  baby_action: muerde el aire
castle:
  friend: Plumón
  friend_kind: cisne
  start: visita el castillo
  scenery: Las banderas bailan al viento [, y] una trompeta suena lejos
  nest: la Torre del Humo
  guard: caballero
  collector: rey
  racer: caballo
  sleeper: mago
  object: una bola de cristal
  gap: foso
  snack: pastel de miel
  sound: fiu fiu
  clue: echa un poco de humo
  parent: dragón
  parent_look: echa humo por la nariz
  baby_action: estornuda una chispa
city:
  friend: Fideo
  friend_kind: perro
  start: pasea por la ciudad
  scenery: Las tiendas abren sus puertas [, y] una bici pasa sonando
  nest: la Torre Más Alta
  guard: bombero
  collector: pizzero
  racer: taxi
  sleeper: autobús
  object: una guitarra
  gap: charco
  snack: helado de pizza
  sound: toco toco
  clue: se eleva un poquito
  parent: helicóptero
  parent_look: tiene una hélice enorme
  baby_action: mueve su pequeña hélice
mystery:
  friend: Bigotes
  friend_kind: gato
  start: explora una casa antigua
  scenery: La luna mira por la ventana [, y] una puerta cruje sola
  nest: el Desván Secreto
  guard: detective
  collector: cartero
  racer: sobre volador
  sleeper: reloj
  object: una vela
  gap: pozo
  snack: pastel de medianoche
  sound: uh uh
  clue: le sale una pluma gris
  parent: búho
  parent_look: tiene dos alas enormes
  baby_action: gira la cabeza entera
