titles:
  - The Case of the Missing Spoons
  - $hero and the Midnight Thief
  - Who Goes Clink in the Night?
  - $hero and Inspector Mittens
  - The Secret of Hoot Hall
premise:
  goal: Find out who takes the spoons of Hoot Hall every night.
  companion: Inspector Mittens, a cat detective who naps at the wrong moments.
  obstacle: The thief is Lady Hoot herself, who builds a nest in her sleep.
opening:
  - Hoot Hall had a problem [, because] the spoons kept <going missing|disappearing> [, and] ten went every night [, so] they ate soup with forks [, and] dinner took six hours.
  - $hero came to solve the case [, and] so did Inspector Mittens [He|, who] was a <great|celebrated> cat detective [, and] he worked best asleep [At least he|, or at least he] said so.
scenes:
  - id: hall
    sprite: cat
    paragraphs:
      - Lady Hoot let them in [She|, and she] was a gray owl [.|who yawned,] “I lock up every night [, and] I go straight to bed [But|, yet] I wake up so <tired|exhausted>.”
      - She rubbed her sore wings [She|and] showed them the spoon drawer [, where] just one spoon was left [Then|, and then] she went to bed [, while] Mittens <tested|thoroughly investigated> a cushion.
      - value: curiosity
        text: $hero asked lots of questions [$they|and] checked each window [But|, but] they were all shut tight [, so] no one had come in [That|, which] was <odd|extremely interesting>.
      - Soon the house was dark [, and] $hero opened the detective bag [But|, but] it was mostly fish [, so] just three tools were left [, and] $hero could carry one.
    choices:
      Take the bag of flour: $hero took the flour [, and] they hid behind a chair [Then|until] something went clink [, and] the last spoon was gone [, while] Mittens <slept|snored peacefully> through it all.
      Take the little bell: $hero took the little bell [, and] they hid behind a chair [Then|until] a soft wind went by [, and] the last spoon was gone [, while] Mittens <slept|snored peacefully> through it all.
      Take the ball of wool: $hero took the ball of wool [, and] Mittens got <stuck|tangled> in it [, so] they were both busy [Then|when] a shadow slid by [, and] the last spoon was gone.
    question:
      prompt: What did $hero take from the detective bag?
      options: [Some flour, A bell, Some wool, A fish]
      explanations:
        - $hero took the flour and later threw it in the air.
        - $hero took the bell and later rang it in the attic.
        - $hero took the wool, and Mittens got stuck in it.
  - id: candle
    sprite: candle
    is_optional: true
    paragraphs:
      - A light came down the hall [, and] a white shape came with it [It|and] <moaned|groaned horribly> [It|and] bumped into the wall [, so] Mittens woke up [He|and] ran up $hero’s leg.
      - “It is a ghost,” he <said|hissed> [“That|, “which] means the case is closed [, so] we can go home [.”|,” but] the ghost had a candle [, and] it wore slippers [, and] it said ouch.
      - Ghosts do not need slippers [, and] $hero knew that [But|, but] the shape was getting close [It|and] waved its <arms|flapping arms> about [, while] the candle dripped on the rug.
      - A corner of it <dragged|trailed> on the floor [, and] it had a label [It|that] said to wash in warm water [, so] $hero felt a bit better [$they|and] stepped out.
    choices:
      Step on the corner: $hero stepped on the corner [, and] a sheet slid off [, and] there stood the <butler|bewildered butler> [He|, who] had got lost making a bed [, and] he had heard wings go by.
      Say good evening to the ghost: $hero said good evening [, and] the ghost said, “Help [.”|,” for] it was just the butler [He|, who] was <stuck|trapped> in a sheet [, and] he had heard wings go by.
      Say boo first: $hero said boo [, and] the ghost <jumped|leaped> out of its sheet [It|and] turned out to be the butler [He|, who] needed to sit down [, and] he had heard wings go by.
  - id: envelope
    sprite: envelope
    is_optional: true
    paragraphs:
      - An envelope lay on the stairs [It|, and it] had no name on it [, so] Mittens sat on it [That|, which] is how cats read [Then|, and then] $hero pulled it out [$they|and] <opened|unfolded> the note.
      - The page was quite blank [But|, but] it smelled of lemon [, and] Mittens made a face [.|, muttering,] “That is secret ink [, and] it shows up when it gets warm.”
      - The fire had gone out [, and] the house was <cold|bitterly cold> [, so] $hero could see $their breath [, while] Mittens turned around three times [He|and] began to shut his eyes.
      - There was a pipe on the wall [It|, and it] gave a <small|friendly> gurgle [, and] $hero had two warm hands [, and] there was also a cat [, so] that made three ways to try.
    choices:
      Put the note under Mittens: $hero slid the note under Mittens [He|, who] was as warm as toast [, and] brown words <came up|appeared> [They|and] said, “More twigs needed [.”|,” and] the writing was very sleepy.
      Hold the note on the hot pipe: $hero held the note on the pipe [, and] brown words <came up|appeared> [They|and] said, “Must be shiny [.”|,” and] the line ran off the page [It|and] ended in a row of z’s.
      Rub the note between your hands: $hero rubbed the note hard [, and] brown words <came up|appeared> [They|and] said, “Nearly big enough [.”|,” and] Mittens said he had thought so [But|, although] he did not say why.
  - id: kitchen
    sprite: magnifying-glass-tilted-left
    paragraphs:
      - The clinks led to the kitchen [, where] a mouse stood on the table [, and] Mittens pointed a paw [.|, declaring,] “There is our thief [, because] it is always the mouse.”
      - “I did not do it,” <said|squeaked> the mouse [“I|, “and I] cannot even lift a spoon [But|, but] something flew over me [, and] it was snoring [, so] I hid in the teapot.”
      - value: kindness
        text: The mouse was <shaking|trembling> [, so] $hero made Mittens say sorry [Then|, and then] $they found her some cheese [$they|and] tucked her in a tea towel [Soon|, until] she felt safe.
      - Mittens took out his big glass [He|and] <looked|peered> through it [, and] he found a huge eye [But|, but] it was his own [, so] he handed the glass to $hero.
      - There were no prints on the floor [That|, which] was <odd|peculiar> [, so] the clues had to be higher up [, and] there was a shelf [, and] there was a lamp [, and] the door was very tall.
    choices:
      Look on the high shelf: $hero climbed up to the shelf [$they|and] looked behind the jam [, where] there lay a gray feather [, so] Mittens <said|announced> the thief was a pillow [, and] they went on.
      Look at the lamp: $hero stood on a stool [$they|and] looked at the lamp [, where] there hung a pink nightcap [, so] Mittens <said|announced> the thief had a head [, and] they went on.
      Look on top of the door: $hero lifted Mittens up high [, and] he felt along the door [Soon|, until] he found some tiny glasses [, so] he <said|announced> the thief was a book [, and] they went on.
    question:
      prompt: Which clue did $hero find in the kitchen?
      options: [A feather, A nightcap, Some glasses, A muddy boot]
      explanations:
        - A gray feather lay behind the jam on the shelf.
        - A pink nightcap hung on the lamp.
        - Some tiny glasses were on top of the door.
  - id: package
    sprite: package
    is_optional: true
    paragraphs:
      - A big box stood by the back stairs [, and] it was <shaking|rattling> [, so] they crept up to it [, and] Mittens said to stay calm [Then|, and then] he jumped in a vase.
      - The label said Lady Hoot [, and] it came from a spoon shop [, because] she had sent for more [But|, but] something was inside with them [, and] it <had hiccups|was humming>.
      - “It could be a tiger,” said the vase [“They|, “because they] often come in boxes [, and] I would look myself [But|, but] I am <busy|unavoidably detained> [, and] also I am stuck.”
      - The box had a loose string [, and] it had a small hole [, and] it gave a little <hop|shuffle> [, so] $hero walked all around it [, while] the vase watched.
    choices:
      Pull the string: $hero pulled the string [, and] out <rolled|tumbled> a hedgehog [He|, who] packed boxes for the shop [He|and] had packed himself [, and] he said a bird had taken the spoons.
      Peek through the hole: $hero put an eye to the hole [, and] an eye looked back [It|and] belonged to a hedgehog [He|, who] had been <sent|delivered> by mistake [, and] he said the spoons had gone up.
      Knock on the lid: $hero knocked on the lid [, and] a hedgehog said to come in [He|, because he] lived there now [, and] the spoons had left at ten [They|, when they] were <taken|collected> by someone in a nightgown.
  - id: puzzle
    sprite: puzzle-piece
    is_optional: true
    paragraphs:
      - The next door had no handle [But|, but] it had a jigsaw on it [It|, and it] showed a <tall|crooked> tree [, and] one piece was missing [, so] the door would not open.
      - In the tree was a nest [, and] in the nest was a baby owl [She|who] had a <big|familiar> pink bow [, and] the twigs shone in the moon [, so] they looked like silver.
      - “I never lose things,” said Mittens [“I|, “and I] have not seen any piece [.”|,” and] he walked up and down [, while] one foot went click [, and] the rest went pat.
      - $hero looked at the gap [It|, which] was shaped like a <fish|small fish> [Then|, and then] $they looked at Mittens [, and] there was a cracker on a plate [, and] there was a gap under the door.
    choices:
      Check the cat’s feet: $hero picked up Mittens [, and] the piece was stuck to his paw [, so] he said he was keeping it <safe|as evidence> [, and] it fit just right [, and] the door swung open.
      Nibble a cracker into shape: $hero <bit|nibbled> the cracker with care [Soon|, until] it looked like a fish [Then|, and then] $they pressed it in [, and] the door said crunch [It|and] swung open.
      Slide Mittens under the door: $hero pushed Mittens at the gap [, and] cats are mostly liquid [, so] he <slid|poured> right under [He|and] opened it from inside [But first he|, although he first] had a nap.
  - id: hourglass
    sprite: hourglass-not-done
    is_optional: true
    paragraphs:
      - They came to a <long|gloomy> room [, where] Mittens saw an hourglass [It|that] stood near the edge of a shelf [, and] he tried to be good [But|, but] he was a cat.
      - It landed upside down [, and] bars <fell|crashed down> over both doors [, while] a voice came from the wall [.|, booming,] “This is a burglar trap [, and] you have one minute.”
      - “Answer my riddle,” it <said|continued> [“I|, “for I] have a bowl but no fish [, and] I have a neck but no head [, and] I dive in your dinner [, so] what am I?”
      - The sand ran fast [, and] Mittens guessed a sardine [He|, as he] always did [, so] the bars got <thicker|noticeably thicker> [, and] $hero watched the last grains slide.
    choices:
      Answer “a spoon”: $hero shouted, “A spoon [!”|,” and] the bars went up [, and] the voice gave a sigh [It|, because it] missed the spoons too [, and] it said they had all gone upstairs.
      Turn the hourglass over again: $hero turned the glass over [$they|and] kept on doing it [Soon|, until] the voice got <bored|thoroughly bored> [It|and] said it was a spoon [, and] the bars went up.
      Ask the voice a riddle back: $hero asked it a riddle back [, and] the voice was <stuck|baffled> [, so] it offered a swap [, and] $hero gave it the answer [, and] the bars went up.
  - id: clock
    sprite: mantelpiece-clock
    paragraphs:
      - The trail ended at a fireplace [, where] an old clock struck twelve [But|, but] it did not say bong [Instead it|and instead] said clink [, and] a <small|bent> spoon fell out of it.
      - “There is a secret door here,” said Mittens [“I|, “and I] can feel it in my whiskers [, so] I shall now think [.”|,” and] he lay on the rug [He|and] thought <loudly|noisily> through his nose.
      - value: perseverance
        text: $hero pushed every brick [But|, but] not one moved [, so] $they began again [$they|and] kept going [Soon|, until] $they felt a <cold|faint> wind behind the clock.
      - value: honesty
        text: Then $hero bumped a vase [, and] a bit fell off [, and] no one saw [But|, but] $they wrote a note [It|that] said, “I did this, sorry.”
      - A sign hung there [It|that] said to wake the bird [, and] the clock had a tiny door [, where] a cuckoo lay in bed [He|and] wore <ear plugs|enormous ear plugs>.
      - $hero tapped on the glass [But|, but] the cuckoo rolled over [, so] this would take more [, and] high above them something <went clink|clinked again> [, while] dust fell down the chimney.
    choices:
      Move the hands to breakfast time: $hero moved the hands to seven [, and] the cuckoo <shot|burst> out [He|and] asked for his toast [, and] the wall slid back [, so] they saw some secret stairs.
      Tickle him with Mittens’s tail: $hero <took|borrowed> Mittens’s tail [$they|and] tickled the cuckoo’s feet [Soon|, until] he fell out of bed laughing [, and] the wall slid back [, so] they saw some secret stairs.
      Do his job for him: $hero called out, “Cuckoo [!”|,” and] the bird woke up <cross|offended> [He|and] showed how it should be done [, and] the wall slid back [, so] they saw some secret stairs.
    question:
      prompt: What woke the cuckoo?
      options: [He thought it was breakfast time, His feet were tickled, Someone else said cuckoo, A spoon hit him]
      explanations:
        - $hero moved the hands to seven, and he asked for toast.
        - $hero tickled his feet with the cat’s tail.
        - $hero said cuckoo, and he woke up to do it better.
  - id: flashlight
    sprite: flashlight
    is_optional: true
    paragraphs:
      - The stairs were very dark [, so] $hero turned on a flashlight [, and] a hundred eyes <shone|glittered> back [They|, and they] were all upside down [, because] the roof was full of bats.
      - “Put that out,” they <said|squeaked> [“We|, “because we] are trying to have lunch [, and] first it was the snoring [Then|, and then] it was the clinking [, and] now it is you.”
      - Some steps were missing [, so] $hero needed to see [But|, but] the light hurt their eyes [, and] Mittens could see in the dark [But he|, although he] <kept|preferred to keep> his shut.
      - The bats folded their wings [They|and] <waited|waited sternly> [, while] a moth got away [, and] $hero covered the light with one hand [It|, and it] glowed a soft red.
    choices:
      Put a sock over the light: $hero put a sock on the light [, and] it gave a <soft|stripy> glow [The bats liked it|that the bats liked] a lot [, so] they asked to keep it [, and] $hero went up with one cold foot.
      Ask the bats to call out the steps: $hero turned off the light [, and] the bats called out each step [They|and] <yelled|shrieked> at the gaps [, so] it was like a game [, and] no one fell.
      Hold Mittens’s tail and follow him: $hero woke Mittens up [$they|and] held on to his tail [, and] he <led|guided> the way up [He|and] never missed a step [, so] he really was good for something.
  - id: lock
    sprite: old-key
    is_optional: true
    paragraphs:
      - At the top was a locked door [, and] the key hung high up [, where] a spider had it in her web [She|and] used it to <dry|air> her socks [, and] there were eight.
      - “The lady never needs it,” she said [“She|, “because she] goes in by the roof [, and] she never says hello [, and] she never opens her eyes [That|, which] is <rude|dreadfully rude>.”
      - Mittens wrote that down [He|and] said it meant nothing [, while] $hero asked for the key [But|, but] the socks were still wet [, and] a spider <hates|cannot bear> wet socks.
      - Light came under the door [, and] so did a snore [, so] they were very close now [, and] $hero looked at the socks [They|, which] <dripped|dripped steadily> on Mittens.
    choices:
      Blow the socks dry: $hero blew on the socks [Soon|, until] all eight were dry [, so] the spider put them on [That|, which] took <some time|considerable time> [Then|, and then] she let down the key.
      Swap a pencil for the key: $hero held up a pencil [It|that] made a much longer rail [, so] the spider was <glad|delighted> [She|and] dropped the key [, and] it turned with a creak.
      Ask the spider to pick the lock: $hero asked her to try the lock [, and] she <loved|relished> a puzzle [, so] she put in three legs [She|and] gave a twist [, and] the door clicked open.
  - id: attic
    sprite: owl
    paragraphs:
      - The attic <shone|glittered> like the moon [, because] it held a huge nest [It|that] was made of spoons [, and] a dark shape flew around it [It|and] did not make a sound.
      - value: courage
        text: The shape <came|swooped> right at them [, and] Mittens hid in a boot [, and] $hero’s knees shook [But $they|but] stayed right there [, because] a detective has to know.
      - after: hall
        variants:
          - $hero threw the flour in the air [, and] the shape flew through it [It|and] came out white [, so] now they could see it [, and] it was Lady Hoot <herself|in her nightgown>!
          - $hero rang the little bell [, and] the shape turned [It|and] asked for tea in a <sleepy|drowsy> voice [, and] they both knew that voice [, for] it was Lady Hoot!
          - $hero strung the wool across the room [, and] the shape <flew|drifted> into it [It|and] swung there gently [, so] they crept up close [, and] it was Lady Hoot!
      - She was fast asleep [She|and] held the last spoon [.|as she murmured,] “It is just like home [, and] now they can all come back [, and] there is room for everyone.”
      - An old photo lay in the nest [It|and] showed six little owls [, and] Mittens got out his handcuffs [But|, but] he put them away again [He|and] asked $hero what to do.
    choices:
      Wake her gently and tell her: $hero touched her wing [$they|and] told her the truth <softly|as gently as possible> [, and] Lady Hoot blinked at the spoons [Then|before] she began to laugh [Soon|, until] the whole nest jingled.
      Write to the owls in the photo: $hero turned the photo over [$they|and] found five names [, so] $they wrote five <notes|urgent invitations> [, and] Mittens found some stamps [, while] Lady Hoot slept on.
      Build her a softer nest: $hero fetched all the pillows [$they|and] built a <soft|luxurious> new nest [, and] Lady Hoot sank into it [She|and] gave a long sigh [, and] the last spoon slid from her foot.
    question:
      prompt: What did $hero do after finding the thief?
      options: [Woke her up, Wrote some letters, Made a pillow nest, Called the police]
      explanations:
        - $hero touched her wing and told her the truth.
        - $hero wrote to the five other owls in the photo.
        - $hero fetched all the pillows and built a soft nest.
  - id: ending
    sprite: puzzle-piece
    paragraphs:
      - Now it all made sense [, because] no one broke in [, and] no one left prints [, and] someone had sore wings [, so] the pieces all fit [, and] the puzzle was <done|finally complete>.
      - value: teamwork
        text: There were three hundred spoons [, so] $hero made a team [, and] the mouse dried [, while] the cuckoo counted [Soon|, until] they were all <back|safely back>.
      - after: attic
        variants:
          - Lady Hoot had been lonely [, so] she opened a soup shop [, and] now friends come <daily|flocking daily> [, and] she sleeps like a log [But|, although] she still <counts|secretly counts> the spoons.
          - Five old owls came for tea [They|, and they] were her brothers and sisters [, and] they <sat|squeezed together> upstairs [They|and] talked until dawn [, and] no spoon went missing again.
          - Lady Hoot slept for two days [She|and] woke up feeling <fine|marvelous> [, and] now she has sleepovers [, and] the whole wood comes [But|, but] they bring their own spoons.
      - after: kitchen
        variants:
          - $hero got a gold spoon [$they|and] kept the feather [It|, which] makes a <good|splendid> pen [, so] $they wrote it all down [, and] this is that story.
          - $hero got a gold spoon [$they|and] gave back the nightcap [It|, which] had been lost all week [, so] that made two cases [, and] it was not yet lunch.
          - $hero got a gold spoon [$they|and] gave back the glasses [, so] Lady Hoot put them on [She|and] got a <shock|considerable shock> [She|, because she] had thought Mittens was a hat.
      - Mittens woke up [He|and] had a stretch [He|and] took <a bow|all the credit> [Then|, but then] the cook ran in [She|and] waved her arms [, because] the forks were gone [, and] Mittens said nothing [But|, but] his bed went clink.
inference_questions:
  - prompt: Why was Lady Hoot so tired each morning?
    options: [She flew about in her sleep, She stayed up to read, Mittens snored too loudly, Her bed was too hard]
    explanation: She thought she stayed in bed. But her wings were sore from carrying spoons all night.
  - prompt: Why did Lady Hoot build such a big nest?
    options: [She missed her family, She wanted to be rich, She did not like soup, She was hiding from Mittens]
    explanation: She kept a photo of six little owls. She said that now they could all come back.
