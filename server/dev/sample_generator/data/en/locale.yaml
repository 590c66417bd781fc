quoted_word: “{}”
word_separator: " and "
practice_paragraphs:
  - The team needed a password [, so] $friend picked $words [, and] $hero said it back [Then|, after which] they shook on it.
  - $friend made up a song [It|that] just went $words [But|, but] it was <fun|catchy> [, so] $hero sang along [, and] on they went.
  - Then $hero found a note [It|that] said $words [But|, although] no one knew why [, and] $friend liked it [, so] they kept it.
  - It was time for a game [, so] $hero spelled $words [, while] $friend checked [, and] it was <right|perfect> [, so] they both bowed.
  - They needed a team cheer [, so] $hero shouted $words [It|, which] was a bit <odd|unusual> [But|, but] it worked [, and] $friend joined in.
  - They passed an old sign [It|that] said $words [, and] $hero read it out [, while] $friend <nodded|nodded wisely> [He|and] looked very smart.
  - $friend wanted a riddle [, so] $hero gave some clues [, and] $friend thought hard [Then|until] he got it [, for] it was $words.
  - There was an echo here [, so] $hero called out $words [Then|, and then] they waited [Soon|, until] it came back [It|and] sounded like $friend.
  - $friend had a tongue twister [It|that] went $words [, and] $hero tried it fast [But|, but] it got <stuck|tangled> [, so] they both giggled.
  - They had to mark the way [, and] arrows were dull [, so] $hero wrote $words [, while] $friend added a line [It|that] was <not straight|rather wobbly>.
  - $friend wanted some magic words [, so] $hero <tried|suggested> $words [, and] they waited [But|, although] nothing went bang [Still,|, and yet] they both felt better.
  - It had been quite a day [, so] $hero took a pen [$they|and] wrote $words [That|, which] was a fine start [, and] $friend agreed.
unknown_word_prompt: This word is not in my little word book yet. Say it out loud. What do you think it means? Ask a grown-up!
glossary:
  adventure: An exciting trip where new things happen.
  ancient: Very, very old.
  brave: Ready to do something even when it scares you.
  cautious: Careful to stay away from danger.
  courage: What you show when you are scared but try anyway.
  curious: Wanting to find out more.
  discover: To find something for the first time.
  enormous: Very, very big.
  explore: To look around a new place.
  fragile: Easy to break.
  generous: Happy to give and to share.
  gentle: Soft, calm and careful.
  glimmer: A small, soft light that comes and goes.
  harbor: A safe place where boats can stay.
  harbour: A safe place where boats can stay.
  honest: Telling the truth.
  horizon: The line where the sky seems to meet the land or sea.
  ice cream: A cold, sweet food made from milk or cream.
  island: Land with water all around it.
  journey: A long trip from one place to another.
  lantern: A light in a case that you can carry.
  meadow: A field full of grass and flowers.
  mysterious: Strange and hard to explain.
  patient: Able to wait without getting upset.
  shadow: The dark shape made when something blocks the light.
  treasure: Something very special, like gold or jewels.
  well-known: Known by a lot of people.
  whisper: To speak in a very soft voice.
