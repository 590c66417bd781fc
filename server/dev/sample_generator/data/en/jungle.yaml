titles:
  - The Great Jungle Hiccup
  - $hero and the Hush Berry
  - Hic! Hic! Boom!
  - $hero and the Mixed-Up Parrot
  - The Elephant Who Shook the Trees
premise:
  goal: Fetch a hush berry to cure the elephant's hiccups.
  companion: Mango, a parrot who mixes up his words.
  obstacle: A gorilla needs the last berry to get her baby to sleep.
opening:
  - Tembo the elephant had hiccups [, and] each one shook the jungle [, so] nuts fell from the trees [, and] frogs fell off the logs [Then|, until finally] $hero fell out of <bed|the hammock>.
  - A parrot landed on $their foot [He|and] <took a bow|bowed politely> [.|, squawking,] “Good morning, I am Mango [, and] this is a big potato [.”|,” but] he meant a big problem [He|, for he] often mixed up words.
scenes:
  - id: camp
    sprite: elephant
    paragraphs:
      - Poor Tembo had tried it all [He|and] had even stood on his head [But|, but] just one thing could help [, and] that was a hush berry [It|, which] grew on top of <Sleepy Hill|Slumber Mountain>.
      - value: kindness
        text: Tembo said sorry to everyone [He|and] hid his face in his ears [, so] $hero stroked his trunk [$they|and] said it was not his fault [That|, which] <helped|comforted him> a lot.
      - Then came the next hiccup [It|, which] cracked the old dam [, and] water began to <drip|trickle> out [, so] they had until dark [Then|, after which] the whole camp would be a pond.
      - Mango said he knew the whale [He|, although he] meant the way [, and] $hero ran to the tent [It|, which] was upside down by now [, so] there was time to <grab|snatch> one thing.
    choices:
      Take a banana: $hero took a banana [, and] they <set off|plunged> into the trees [, while] Mango flew in front [He|and] told $them to keep it safe [, because] he loved a ripe bandana.
      Take an umbrella: $hero took an umbrella [, and] they <set off|plunged> into the trees [Just then|just as] Tembo hiccuped again [, so] it rained nuts and frogs [But|, but] not one of them hit $hero.
      Take a small mirror: $hero took a mirror [, and] they <set off|plunged> into the trees [, while] Mango kept peeking at it [He|, because he] had seen a <fine|handsome> bird there [He|and] hoped to be friends.
    question:
      prompt: What did $hero take from the tent?
      options: [A banana, An umbrella, A mirror, A map]
      explanations:
        - $hero took a banana. Mango called it a bandana!
        - $hero took an umbrella, and it kept off the falling nuts.
        - $hero took a mirror, and Mango kept peeking at it.
  - id: monkeys
    sprite: monkey
    is_optional: true
    paragraphs:
      - They had not gone far [Then|when] a hand came down [It|and] took $hero’s hat [, and] the hand belonged to a monkey [He|, who] had nine <cheeky|mischievous> cousins [They|, and they] all wanted a turn.
      - “Stop, beef,” <yelled|screeched> Mango [He|, who] meant to say thief [, and] the monkeys yelled it too [They|, because they] copied everything [, so] $hero frowned [, and] ten monkeys frowned back.
      - The sun was very hot [, so] $hero needed that hat [But|, but] it was high up now [, where] a baby was <sitting|bouncing> in it [, while] an uncle chewed the brim.
      - $hero scratched $their head [, and] ten monkeys scratched too [Then|, and then] $hero stood on one leg [, so] they did the same [That|, which] gave $them <an idea|a promising idea>.
    choices:
      Put on a leaf hat and throw it down: $hero put on a leaf [$they|and] threw it to the ground [, so] the monkeys threw things too [, and] down came the hat [It|, which] still had the baby in it [But|, but] $hero caught them both.
      Pretend to fall asleep: $hero lay down to snore [, and] the monkeys snored too [But|, but] they did it too well [They|and] <really|genuinely> fell asleep [, so] Mango flew up [He|and] took back the hat.
      Take a deep bow: $hero took a deep bow [, and] ten monkeys bowed back [, so] the hat <fell|tumbled> off the branch [It|and] landed on Mango [He|, who] thought it was night.
  - id: snake
    sprite: snake
    is_optional: true
    paragraphs:
      - Next came a deep <gap|ravine> [It|that] had a green bridge [, so] $hero stepped on it [, and] the bridge said ouch [It|, because it] was really a snake [She|who] was <having|enjoying> a nap.
      - “The real bridge fell down,” she <said|hissed> [“It|, “because it] got shaken by a hiccup [, and] I do not mind helping [But|, but] I am very ticklish [, so] please do not use feet.”
      - Mango flew over first [He|and] said it was a piece of snake [That|, which] did not go down well [He|, although he] had meant cake [, so] he <said sorry|apologized> twice.
      - $hero looked over the edge [, where] a river ran far below [It|and] looked as thin as string [, while] the snake held on to a tree [She|and] tried to think <sad|serious> thoughts.
    choices:
      Slide across on your tummy: $hero lay down flat [$they|and] <slid|slithered> along the snake [She|, who] said it was well done [, because] that is how snakes go [, so] she waved them off with her tail.
      Ask her to be a swing: $hero held her tail [, and] the snake swung out [Soon|, until] $hero could see the whole jungle [Then|before] $they <landed|crash-landed> in a bush [, and] Mango gave it ten points.
      Run across before she laughs: $hero ran very fast [, and] the snake held her breath [But|, but] a giggle got out [It|and] rolled along her back [, so] it <threw|catapulted> $hero to the far side.
  - id: river
    sprite: crocodile
    paragraphs:
      - Next came a <wide|swirling> river [, where] a log lay in the mud [But|, but] the log had eyes [It|and] wore a big smile [, so] Mango gave a <shout|shriek> [.|of,] “Look out, a crocus!”
      - “I am the ferry,” said the crocodile [“You|, “and you] can ride on my back [Or|, or] you can ride inside [It|, where it] is nice and dry [, and] no one ever complains.”
      - value: curiosity
        text: $hero had some questions [$they|and] asked about windows [Then|, and then] $they asked about seats [$they|and] <asked|inquired> about the way out [But|, but] the crocodile just coughed.
      - His tummy gave a rumble [, and] he tied on a bib [He said it|, which he claimed] was his uniform [, so] $hero took a step back [, while] Mango <flew|fluttered> up high.
      - They still had to cross [, and] $hero looked around [, and] there were big lily pads [, and] vines hung from the trees [, while] the crocodile got out the salt.
    choices:
      Hop across the lily pads: $hero hopped from pad to pad [, and] the crocodile went snap [But|, but] he only got a lily [, so] he had salad for lunch [, while] $hero picked a <white|dripping> flower.
      Swing over on a vine: $hero swung out on a vine [, and] the crocodile <jumped|lunged> [But|, but] he only got a boot [, so] he chewed that for lunch [, while] $hero hopped up the bank.
      Wait for the next hiccup: $hero stood on a bent branch [Then|until] Tembo hiccuped [, and] the branch <threw|catapulted> $them across [, while] a coconut fell in the open jaws [, so] that was the crocodile’s lunch.
    question:
      prompt: What did the crocodile get for lunch?
      options: [A lily, A boot, A coconut, A fish]
      explanations:
        - $hero hopped over the lily pads. The crocodile only got a lily.
        - $hero swung on a vine. The crocodile only got a boot.
        - The hiccup shook a coconut into his open jaws.
  - id: flamingos
    sprite: flamingo
    is_optional: true
    paragraphs:
      - Past the river was a lake [, where] flamingos had a dance class [They|and] all stood on one leg [Then|until] a hiccup came [, and] down they went in a <pink|feathery> heap.
      - “That is the sixth time,” <said|wailed> their teacher [“Our|, “and our] big show is tonight [But|, but] we cannot stay up [, so] no one may pass [First I need|until I have] a plan.”
      - Mango said they were lovely dusters [He|, although he] meant dancers [, and] the teacher gave him a look [It|that] could have <cut|sliced> bread [, so] he hid behind $hero.
      - The birds got up again [They|and] sorted out whose legs were whose [, while] $hero counted the time [, because] the hiccups came like a clock [, and] the next was <near|nearly due>.
    choices:
      Teach them to jump at each hiccup: $hero called out, “Jump [!”|,” and] up they all went [, so] the hiccup passed under them [, and] not one bird fell [, so] the teacher <cried|wept> with joy [She|and] let the friends by.
      Make falling part of the show: $hero made up a new dance [It|that] was mostly falling down [, and] the birds were <great|magnificent> at it [, so] the teacher called it art [She|and] let the friends by.
      Tell them to use both legs: $hero asked about the other leg [, and] the birds looked down [They|, for they] had forgotten all about it [, so] now they stood firm [, and] the teacher called $hero a <star|genius>.
  - id: mushrooms
    sprite: mushroom
    is_optional: true
    paragraphs:
      - The path grew <dim|shadowy> [, and] mushrooms were all around [They|, and they] were as tall as doors [They|and] had white spots [, and] $hero leaned on one [It|, which] said boing.
      - Then came a cliff [It|that] was too <steep|sheer> to climb [, and] Mango tried to lift $hero [He|and] flapped <hard|with all his feathery might> [But|, but] he only lifted a sleeve.
      - A beetle sat close by [She|and] <looked after|managed> the mushrooms [.|, and she explained,] “The small one is gentle [, and] the big one is wild [But|, but] the blue one is new.”
      - She handed $hero a helmet [It|that] was made from a nut [It|and] fit on one thumb [Then|, and then] she stood well back [She|and] <shut|covered> her eyes.
    choices:
      Bounce on the small mushroom: $hero chose the small one [$they|and] went up a bit [Then|and then] $they went up a bit more [, so] it took fifty bounces [, and] Mango counted them all <wrong|incorrectly>.
      Bounce on the big mushroom: $hero chose the big one [$they|and] <shot|rocketed> past the cliff [, and] a cloud went by [, and] an eagle said hello [Then|before] $they dropped into soft moss at the top.
      Try the blue mushroom: $hero tried the blue one [It|, which] did not bounce at all [But|, but] a little door opened [, and] there were stairs inside [, so] they <walked|strolled> up to the top.
  - id: compass
    sprite: compass
    is_optional: true
    paragraphs:
      - Then a <thick|clammy> fog came down [, and] Mango said to go left [He|, although he] meant right [, so] they passed a bent tree [Then|and then] they passed it again [, and] the tree looked bored.
      - $hero tripped on a compass [It|that] had been lost for years [, and] its needle spun around [, because] it was so glad to be found [, and] it had a <tiny|squeaky> voice.
      - “I used to know north,” it said [“But|, “but] it has slipped my mind [, and] I think it was cold [Or|, or] it may have been up [, so] could you give me a <hint|little reminder>?”
      - $hero stood very still [, while] the fog <dripped|dripped steadily> [, and] moss grew on the bent tree [, and] far off came a hiccup [, so] there were a few clues after all.
    choices:
      Show it the moss on the tree: $hero showed it the moss [It|, which] grew on the shady side [, and] the compass gave a shout [It|, because it] all came back now [, so] it <led|steered> them out of the fog.
      Walk away from the hiccups: $hero listened for Tembo [$they|and] kept the sound behind $them [Soon|, until] the fog grew thin [, and] there was the hill [, so] the compass said it had <known|suspected it> all along.
      Send Mango above the fog: $hero sent Mango up high [, where] he saw the hill [, and] he called out, “Go left [!”|,” so] $hero went right [, and] they were out in <no time|a moment>.
  - id: leopard
    sprite: leopard
    paragraphs:
      - By the hill lay a leopard [She|, who] was in a <bad|ferocious> mood [, because] her spots had come off [The hiccups had shaken them|, shaken] loose [, and] they lay all over the path.
      - “Do not look at me,” she <said|growled> [“I|, “because I] look like a plain cat [, and] a mouse just laughed [, so] no one goes up this hill [First I want|until I get] my spots back.”
      - value: honesty
        text: She counted them [, and] one was missing [Then|, and then] $hero saw it [It|, for it] was stuck to $their heel [, so] $hero owned up <at once|immediately> [, and] the leopard gave a nod.
      - value: perseverance
        text: $hero pressed a spot on [But|, but] it slid off [, so] $they tried again [$they|and] tried ten more times [, for] $they would not give up.
      - Mango said, “Do not be a lemon [.”|,” and] no one knew why [, so] the leopard showed her claws [They|, which] were still <on|firmly attached> [, and] he shut his beak.
      - $hero looked around for help [, and] there was a bee nest [, and] there was some black mud [, and] flowers grew by the path [, while] the leopard <tapped|thumped> her tail.
    choices:
      Stick the spots on with honey: $hero asked the bees for honey [$they|and] stuck on every spot [, so] the leopard looked <fine|splendid> again [She|and] smelled like breakfast [, and] she purred as they went by.
      Paint on stripes with mud: $hero dipped a stick in mud [$they|and] painted long black stripes [, and] the leopard <loved|adored> them [She|, for she] had always wanted to be a tiger [, so] she let them by.
      Give her flowers instead of spots: $hero picked lots of flowers [$they|and] tucked them in her fur [Soon|, until] the leopard was a garden [, and] the mouse <clapped|applauded> [, so] she let them by.
    question:
      prompt: What did the leopard wear after $hero helped her?
      options: [Sticky spots, Mud stripes, Flowers, Feathers]
      explanations:
        - $hero stuck every spot back on with honey.
        - $hero painted stripes with mud, so she looked like a tiger.
        - $hero tucked flowers in her fur.
  - id: map
    sprite: world-map
    is_optional: true
    paragraphs:
      - Halfway up stood a big map [It|that] showed three paths to the top [But|, but] a hiccup had <broken|shattered> it [, so] it lay in bits [, and] ants were taking them home.
      - “Finders keepers,” said the top ant [“This|, “and this] bit is our new roof [, and] that bit is a rug [, while] the lake is for the bathroom [.”|,” and] off she <went|marched>.
      - Two paths led to a swamp [, and] just one led to the berry [, so] they needed that map [But|, but] it was walking away [It|and] had six hundred legs.
      - Mango told them to bring back the mop [, so] the ants brought a mop [That|, which] was <kind|considerate> of them [But|, but] it did not help [, and] the sun was getting low.
    choices:
      Ask the ants to stand in a square: $hero asked the ants to line up [, and] ants love lining up [, so] the bits came together [, and] there was the right path [Then|before] the map <walked|marched> off again.
      Trade a big leaf for the map: $hero found a <big|glossy> leaf [It|that] made a much better roof [, so] the ants dropped the map [, and] $hero put it together [, while] Mango sat on the right path.
      Ask the ants which way they go: $hero just asked the way [, and] the top ant pointed [She|, since she] went up there every day [She|and] had never used a map [It was only good|, except] as a rug.
  - id: bananas
    sprite: banana
    is_optional: true
    paragraphs:
      - The last slope was <yellow|bright yellow> [It|, because it] was covered in banana skins [, and] someone big had dropped them [, so] $hero took one step up [$they|and] slid three steps back.
      - Mango came to show $them how [He|and] landed on a skin [, so] he shot between $their legs [He|and] went around a tree [Then he|before he] <came home|returned, traveling> backward.
      - A sound came from the top [It|, and it] was high and thin [It|and] went on and on [, and] a deep voice sang over it [But|, but] the voice was <worn out|hoarse and weary>.
      - They were so close now [, and] the sky was turning pink [, so] $hero sat in the mush [$they|and] <looked at|studied> the slope [, while] Mango wiped banana off his knees.
    choices:
      Tie prickly seeds to your feet: $hero found some prickly seeds [$they|and] tied them to $their feet [, where] they <held|gripped> like claws [, so] up $they went [, and] Mango rode on top.
      Clear a path, skin by skin: $hero picked up a skin [Then|and then] $they picked up more [, while] Mango made a pile [Soon|, until] there was a <clean|spotless> path [, and] they walked right up.
      Try going down instead: $hero tried to go down [, and] $their feet slid the wrong way [That|, which] was up [, so] $they kept on trying [$they|and] <got to|arrived at> the top backward.
  - id: gorilla
    sprite: gorilla
    paragraphs:
      - On top grew one small bush [It|that] had one <blue|silvery> berry [But|, but] a gorilla had got there first [, and] she held a baby [He|who] was <crying|howling> like a siren.
      - value: courage
        text: She stood up tall [She|and] beat her chest [, and] $hero wanted to run [But|, but] Tembo needed help [, so] $hero stayed put [$they|and] said a <small|shaky> hello.
      - after: camp
        variants:
          - No one could hear a thing [, so] $hero peeled the banana [$they|and] gave it to the baby [He|, who] could not chew and cry [, and] for a bit it was <quiet|wonderfully quiet>.
          - No one could hear a thing [, so] $hero opened the umbrella [$they|and] played peekaboo [, and] the baby stared [, so] for a bit it was <quiet|wonderfully quiet>.
          - No one could hear a thing [, so] $hero held up the mirror [, and] the baby saw a baby [He|who] looked very <funny|peculiar> [, so] for a bit it was quiet.
      - “I need this berry,” <said|whispered> the gorilla [“He|, “because he] has not slept all week [, and] he does nod off [But|, but] then comes a big boom [, and] I do not know why.”
      - The berry could hush the baby [Or|, or] it could hush Tembo [, and] there would be no more until spring [, so] $hero thought very hard [, while] the baby’s lip began to <shake|wobble>.
    choices:
      Tell her what makes the boom: $hero told her about Tembo [, and] the gorilla <saw|understood> it at once [, so] she picked up the berry [She|and] picked up $hero too [Then|before] she swung all the way to camp.
      Cut the berry in half: $hero cut the berry in two [, and] the baby licked his half [He|and] fell asleep <at once|instantly> [, so] the friends ran back to camp [, where] Tembo was waiting.
      Let her keep it and trust Mango’s song: $hero let her keep the berry [, and] they <ran|hurried> back to camp [, while] Mango sang a song [It|that] had all the wrong words [, and] $hero began to smile.
    question:
      prompt: Who got the hush berry?
      options: [Only Tembo, Both Tembo and the baby, Only the baby, Only Mango]
      explanations:
        - The gorilla took the berry to Tembo, and he ate it.
        - $hero cut the berry in two, so each got half.
        - $hero let the gorilla keep it. A song cured Tembo.
  - id: ending
    sprite: parrot
    paragraphs:
      - after: gorilla
        variants:
          - Tembo <ate|swallowed> the berry [, and] they all waited [But|, but] no boom came [, so] the baby gave a yawn [He|and] fell asleep on Tembo’s trunk [, where] he now naps every day.
          - Tembo <ate|swallowed> his half [, and] they all waited [Then|until] there came a tiny hic [It|that] would not wake a flea [, and] he has it to this day [He|and] uses it to blow bubbles.
          - Mango sang it for Tembo [It|, and it] went, “Twinkle, twinkle, little cheese [.”|,” and] Tembo laughed until he cried [Then|, and then] he stopped [, and] the hiccups were gone [, so] he had not needed a berry at all.
      - value: teamwork
        text: The dam still had a crack [, so] $hero gave out jobs [, and] Tembo brought logs [, while] the frogs packed mud [Soon|, until] they had <fixed|repaired> it together.
      - That night there was a <party|celebration> [, and] the nuts stayed on the trees [, while] the frogs stayed on the logs [, and] the leopard came late [She wanted them all to see|to show off] her new look.
      - after: river
        variants:
          - The crocodile came too [He|and] brought a big salad [, because] he had got to like it [, and] $hero wore the river flower [But $they|but] <sat|still sat> at the far end.
          - The crocodile came too [He|and] gave back the boot [It|, which] was <full of holes|thoroughly chewed> [, and] he asked about the other one [But|, but] $hero said no.
          - The crocodile came too [, and] the coconut was still stuck [, so] he could only smile [, and] they all <said|agreed> it suited him [But|, but] no one pulled it out.
      - Mango stood up to speak [He|and] <cleared|importantly cleared> his throat [.|, declaring,] “Three chairs for $hero [You|, because you] are my best fried egg [.”|,” and] $hero knew just what he meant.
inference_questions:
  - prompt: What kept waking the baby gorilla?
    options: [Tembo’s hiccups, Mango’s songs, The leopard’s growl, A storm]
    explanation: A big boom woke him each time. Tembo’s hiccups shook the whole jungle.
  - prompt: Why did the crocodile want $hero to ride inside?
    options: [He wanted to eat, He had a sore back, It was about to rain, He was being kind]
    explanation: His tummy rumbled. He put on a bib and got out the salt!
