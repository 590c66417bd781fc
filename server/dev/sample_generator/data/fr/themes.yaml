# friend_kind, guard, collector, racer, sleeper and gap are masculine singular nouns.
# friend, guard, collector and racer start with a consonant, so nothing before them is elided.
space:
  friend: Boulon
  friend_kind: robot
  start: se promène sur la Lune
  scenery: Les étoiles brillent tout près [, et] une planète passe en roulant
  nest: la Planète Poilue
  guard: martien
  collector: pilote de soucoupe
  racer: météore
  sleeper: satellite
  object: un télescope
  gap: trou noir
  snack: du fromage de lune
  sound: grrr
  clue: il lui pousse un poil violet
  parent: monstre
  parent_look: a de longs poils violets
  baby_action: rugit comme un chaton
ocean:
  friend: Pinçon
  friend_kind: crabe
  start: plonge dans la mer
  scenery: Les algues dansent doucement [, et] un poisson passe en sifflant
  nest: l’Île Ronde
  guard: requin
  collector: poulpe
  racer: dauphin
  sleeper: cachalot
  object: un coquillage
  gap: tourbillon
  snack: du gâteau aux algues
  sound: glou glou
  clue: il essaie de nager
  parent: tortue
  parent_look: a une carapace énorme
  baby_action: nage dans une flaque
jungle:
  friend: Mango
  friend_kind: perroquet
  start: explore la jungle
  scenery: Les grenouilles chantent fort [, et] un papillon passe en dansant
  nest: le Lac Vert
  guard: gorille
  collector: singe
  racer: léopard
  sleeper: éléphant
  object: une boussole
  gap: ravin
  snack: du pain à la banane
  sound: miam miam
  clue: il essaie de mordre
  parent: crocodile
  parent_look: a quatre-vingts dents
  baby_action: mord déjà dans le vide
castle:
  friend: Plumeau
  friend_kind: cygne
  start: visite le château
  scenery: Les drapeaux dansent au vent [, et] une trompette sonne au loin
  nest: la Tour Qui Fume
  guard: chevalier
  collector: roi
  racer: cheval
  sleeper: magicien
  object: une boule de cristal
  gap: fossé
  snack: du gâteau au miel
  sound: pff pff
  clue: il fume un peu
  parent: dragon
  parent_look: fume par les narines
  baby_action: éternue une étincelle
city:
  friend: Biscuit
  friend_kind: chien
  start: se promène en ville
  scenery: Les magasins ouvrent leurs portes [, et] un vélo passe en sonnant
  nest: la Grande Tour
  guard: pompier
  collector: marchand de pizzas
  racer: taxi
  sleeper: autobus
  object: une guitare
  gap: lac de boue
  snack: de la glace à la pizza
  sound: flap flap
  clue: il décolle un peu
  parent: hélicoptère
  parent_look: a une hélice énorme
  baby_action: fait tourner sa petite hélice
mystery:
  friend: Moustache
  friend_kind: chat
  start: explore une vieille maison
  scenery: La lune regarde par la fenêtre [, et] une porte grince toute seule
  nest: le Grenier Secret
  guard: détective
  collector: facteur
  racer: courrier volant
  sleeper: réveil géant
  object: une bougie
  gap: puits
  snack: du gâteau de minuit
  sound: hou hou
  clue: il perd une plume grise
  parent: hibou
  parent_look: a deux ailes immenses
  baby_action: tourne la tête à l’envers
