# friend_kind, guard, collector, racer, sleeper and gap are masculine singular nouns.
space:
  friend: Parafuso
  friend_kind: robô
  start: passeia pela Lua
  scenery: As estrelas brilham bem perto [, e] um planeta passa rolando
  nest: o Planeta Peludo
  guard: marciano
  collector: astronauta
  racer: cometa
  sleeper: satélite
  object: um telescópio
  gap: buraco negro
  snack: queijo da lua
  sound: grrr
  clue: nasce nele um pelo roxo
  parent: monstro
  parent_look: tem o pelo todo roxo
  baby_action: ruge como um gatinho
ocean:
  friend: Belisco
  friend_kind: caranguejo
  start: mergulha no mar
  scenery: As algas dançam devagar [, e] um peixe passa assobiando
  nest: a Ilha Redonda
  guard: tubarão
  collector: polvo
  racer: golfinho
  sleeper: cachalote
  object: uma concha
  gap: redemoinho
  snack: bolo de algas
  sound: glub glub
  clue: tenta nadar um pouco
  parent: tartaruga
  parent_look: tem um casco enorme
  baby_action: nada numa poça
jungle:
  friend: Caju
  friend_kind: papagaio
  start: explora a floresta
  scenery: Os sapos cantam alto [, e] uma borboleta passa voando
  nest: a Lagoa Verde
  guard: gorila
  collector: macaco
  racer: leopardo
  sleeper: elefante
  object: uma bússola
  gap: abismo
  snack: bolo de banana
  sound: nhac nhac
  clue: tenta morder uma folha
  parent: crocodilo
  parent_look: tem oitenta dentes
  baby_action: morde o ar
castle:
  friend: Penacho
  friend_kind: cisne
  start: visita o castelo
  scenery: As bandeiras dançam ao vento [, e] uma trombeta toca longe
  nest: a Torre da Fumaça
  guard: cavaleiro
  collector: rei
  racer: cavalo
  sleeper: mago
  object: uma bola de cristal
  gap: fosso
  snack: pão de mel
  sound: fu fu
  clue: solta um pouco de fumaça
  parent: dragão
  parent_look: solta fumaça pelo nariz
  baby_action: espirra uma faísca
city:
  friend: Salsicha
  friend_kind: cachorro
  start: passeia pela cidade
  scenery: As lojas abrem as portas [, e] uma bicicleta passa ligeira
  nest: a Torre Mais Alta
  guard: bombeiro
  collector: pizzaiolo
  racer: táxi
  sleeper: ônibus
  object: um violão
  gap: canal
  snack: sorvete de pizza
  sound: tuco tuco
  clue: levanta voo um pouquinho
  parent: helicóptero
  parent_look: tem uma hélice enorme
  baby_action: gira sua pequena hélice
mystery:
  friend: Bigode
  friend_kind: gato
  start: explora uma casa antiga
  scenery: A lua espia pela janela [, e] uma porta range sozinha
  nest: o Sótão Secreto
  guard: detetive
  collector: carteiro
  racer: envelope voador
  sleeper: relógio
  object: uma vela
  gap: poço
  snack: bolo da meia-noite
  sound: uh uh
  clue: solta uma pena cinza
  parent: coruja
  parent_look: tem duas asas enormes
  baby_action: gira a cabeça inteira
