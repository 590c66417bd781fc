# friend_kind, guard, collector, racer, sleeper and gap are masculine nouns, used in the nominative only.
space:
  friend: Schraube
  friend_kind: Roboter
  start: spaziert $hero über den Mond
  scenery: Die Sterne sind ganz nah [, und] ein Planet rollt vorbei
  nest: der Pelzplanet
  guard: Marsmann
  collector: Raumfahrer
  racer: Komet
  sleeper: Satellit
  object: ein Fernrohr
  gap: Krater
  snack: Mondkäse
  sound: Grrr
  clue: ihm wächst ein lila Haar
  parent: Monster
  baby: Monsterbaby
  parent_look: hat langes lila Fell
  baby_action: brüllt wie ein Kätzchen
ocean:
  friend: Zwick
  friend_kind: Krebs
  start: taucht $hero im Meer
  scenery: Die Algen tanzen langsam [, und] ein Fisch schwimmt vorbei
  nest: die Runde Insel
  guard: Hai
  collector: Krake
  racer: Delfin
  sleeper: Wal
  object: eine Muschel
  gap: Strudel
  snack: Algenkuchen
  sound: Blubb
  clue: es will schon schwimmen
  parent: Schildkröte
  baby: Schildkrötenbaby
  parent_look: hat einen riesigen Panzer
  baby_action: schwimmt in einer Pfütze
jungle:
  friend: Mango
  friend_kind: Papagei
  start: wandert $hero durch den Urwald
  scenery: Die Frösche singen laut [, und] ein Falter fliegt vorbei
  nest: der Grüne See
  guard: Gorilla
  collector: Affe
  racer: Leopard
  sleeper: Elefant
  object: ein Kompass
  gap: Abgrund
  snack: Bananenbrot
  sound: Schnapp
  clue: es will schon beißen
  parent: Krokodil
  baby: Krokodilbaby
  parent_look: hat achtzig Zähne
  baby_action: beißt in die Luft
castle:
  friend: Flaum
  friend_kind: Schwan
  start: besucht $hero die Burg
  scenery: Die Fahnen wehen im Wind [, und] jemand spielt Trompete
  nest: der Rauchturm
  guard: Ritter
  collector: König
  racer: Schimmel
  sleeper: Zauberer
  object: eine Glaskugel
  gap: Graben
  snack: Honigkuchen
  sound: Fauch
  clue: es raucht ein bisschen
  parent: Drache
  baby: Drachenbaby
  parent_look: raucht aus der Nase
  baby_action: niest einen Funken
city:
  friend: Nudel
  friend_kind: Hund
  start: geht $hero durch die Stadt
  scenery: Die Läden machen auf [, und] ein Fahrrad klingelt
  nest: das höchste Hochhaus
  guard: Feuerwehrmann
  collector: Pizzabäcker
  racer: Taxifahrer
  sleeper: Bus
  object: eine Gitarre
  gap: Kanal
  snack: Pizzaeis
  sound: Flapp
  clue: es hebt kurz ab
  parent: Hubschrauber
  baby: Hubschrauberbaby
  parent_look: hat einen riesigen Propeller
  baby_action: fliegt einen kleinen Kreis
mystery:
  friend: Schnurr
  friend_kind: Kater
  start: schleicht $hero durch ein Schloss
  scenery: Der Mond schaut herein [, und] eine Tür knarrt leise
  nest: der geheime Dachboden
  guard: Detektiv
  collector: Briefträger
  racer: Eilbrief
  sleeper: Wecker
  object: eine Kerze
  gap: Schacht
  snack: Mitternachtstorte
  sound: Schuhu
  clue: es verliert eine Feder
  parent: Eule
  baby: Eulenbaby
  parent_look: hat zwei riesige Flügel
  baby_action: dreht den Kopf ganz herum
