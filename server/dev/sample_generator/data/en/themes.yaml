# The companion of each plot, for the practice paragraphs in locale.yaml.
space:
  friend: Bolt
ocean:
  friend: Pinch
jungle:
  friend: Mango
castle:
  friend: Fizz
city:
  friend: Noodle
mystery:
  friend: Mittens
