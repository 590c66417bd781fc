# Sprite ids of the plot that es, fr, de and pt share. Each language names them in its themes.yaml.
space:
  friend_sprite: robot
  guard_sprite: alien
  collector_sprite: flying-saucer
  racer_sprite: comet
  sleeper_sprite: satellite
  object_sprite: telescope
  parent_sprite: alien-monster
ocean:
  friend_sprite: crab
  guard_sprite: shark
  collector_sprite: octopus
  racer_sprite: dolphin
  sleeper_sprite: whale
  object_sprite: spiral-shell
  parent_sprite: turtle
jungle:
  friend_sprite: parrot
  guard_sprite: gorilla
  collector_sprite: monkey
  racer_sprite: leopard
  sleeper_sprite: elephant
  object_sprite: compass
  parent_sprite: crocodile
castle:
  friend_sprite: swan
  guard_sprite: shield
  collector_sprite: crown
  racer_sprite: horse
  sleeper_sprite: magic-wand
  object_sprite: crystal-ball
  parent_sprite: dragon
city:
  friend_sprite: dog
  guard_sprite: fire-engine
  collector_sprite: pizza
  racer_sprite: taxi
  sleeper_sprite: bus
  object_sprite: guitar
  parent_sprite: helicopter
mystery:
  friend_sprite: cat
  guard_sprite: flashlight
  collector_sprite: package
  racer_sprite: envelope
  sleeper_sprite: mantelpiece-clock
  object_sprite: candle
  parent_sprite: owl
