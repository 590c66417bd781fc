titles:
  - The King Is a Swan!
  - $hero and the Bubble Dragon
  - The Wand That Went Wrong
  - $hero and the Royal Honk
  - Trouble at Wobble Castle
premise:
  goal: Turn the king back from a swan before the noon bell.
  companion: Fizz, a young dragon who breathes only bubbles.
  obstacle: The wizard's pupil is hiding with the wand, ashamed of her mistake.
opening:
  - It was a big day at Wobble Castle [, and] $hero brought the king his egg [Then|when] there was a <green|blinding> flash [, and] the king said, “Honk [.”|,” because] he had turned into a swan.
  - A small dragon <fell|tumbled> off the shelf [He|, and he] was called Fizz [He|and] was the royal guard [, so] he tried to breathe fire [But|, but] only bubbles came out [They|, as they] always did.
scenes:
  - id: throne
    sprite: swan
    paragraphs:
      - Fizz had seen someone run off [That someone had|carrying] a wand [, and] he knew the rule for spells [They|, which is that they] set like jelly at noon [, so] the king could be stuck for good.
      - The swan <sat|settled> on the throne [, and] the crown slid down his neck [Then|before] he bit the royal butler [He|, as he] had always wanted to [, so] he looked quite pleased.
      - value: curiosity
        text: $hero got down on the floor [$they|and] <looked at|examined> the green prints [They|, which] were very small [, and] one lace had been undone [, so] this was no grown wizard.
      - The prints led to the Tall Tower [, and] it was ten o’clock already [, so] Fizz <hopped|fluttered> to the door [, while] $hero looked at the breakfast tray [, because] a quest needs supplies.
    choices:
      Take the sticky bun: $hero took the sticky bun [, and] they <ran|raced> down the hall [, while] the king honked after them [, because] it was his bun [, and] he had been saving it.
      Take the royal napkin: $hero took the royal napkin [It|, which] was as big as a sheet [, so] $they wore it as a cape [, and] they <ran|raced> down the hall [, while] Fizz tripped on the end.
      Take the silver spoon: $hero took the silver spoon [$they|and] held it like a sword [, and] they <ran|raced> down the hall [, where] a maid gave them room [She|, since she] had seen what spoons can do.
    question:
      prompt: What did $hero take from the tray?
      options: [A bun, A napkin, A spoon, An egg]
      explanations:
        - $hero took the bun that the king had been saving.
        - $hero took the napkin and wore it as a cape.
        - $hero took the spoon and held it like a sword.
  - id: trumpet
    sprite: trumpet
    is_optional: true
    paragraphs:
      - A herald stood <by the door|proudly at the courtyard door> [He|, and he] had a <long|gleaming> trumpet [, and] he <called out|announced> all the news [, so] he could not keep a secret [He|and] had never tried.
      - “I heard a honk,” he <said|whispered excitedly> [“The|, “and the] whole town will want to know [.”|,” and] he lifted the trumpet [He|and] shut his eyes [Then|before] he took a <big|tremendous> breath.
      - The town would come running [, and] the yard would be packed [, so] no one could reach the tower [, and] Fizz began to <fizz|panic> [Soon|, until] <foam|lavender foam> came out of his ears.
      - The herald’s cheeks grew round [They|and] went from pink to red [, so] $hero had about one second [, while] the pigeons <left|hurriedly abandoned> the roof [They|, because they] knew what was coming.
    choices:
      Let Fizz fill the trumpet with bubbles: $hero pointed Fizz at the trumpet [, and] he gave one puff [, so] the news came out in bubbles [They|that] <floated|drifted> far away [They|and] popped next week in France.
      Ask him to play a quiet song: $hero asked for a quiet song [, and] the herald had never tried one [, so] he played very softly [He|and] <liked|enjoyed> it very much [, so] he forgot the news.
      Give him some other news: $hero told him about the cat [She|, who] had just had six kittens [, so] he <played|trumpeted> that instead [, and] the town ran to the barn [That|, which] left the yard clear.
  - id: horse
    sprite: horse
    is_optional: true
    paragraphs:
      - The tower was a long way off [, so] they went to the stable [, where] just one horse was left [, and] his name was Thunder [But he|, although he] was lying on a <sofa|comfortable sofa>.
      - “I do not do mornings,” he <said|yawned> [“I|, “and I] do not do mud [, and] hills give me a rash [But|, but] you may come back in June [I|, when I] might do a short walk.”
      - Fizz offered to fly them there [But|, but] his wings were like two leaves [, so] he <rose|struggled up> as high as a bucket [Then|, and then] he fell into it [, and] the water foamed.
      - $hero looked around the stable [, where] old prizes hung on the wall [, and] a carrot lay on a shelf [, and] the sofa had little wheels [, while] Thunder <shut|lazily closed> his eyes.
    choices:
      Hang a carrot in front of him: $hero hung the carrot on a stick [, and] Thunder’s nose got up [Then|, and then] the rest of him followed [, so] they <flew|galloped> across the field [But|, although] he was asleep the whole way.
      Say he is too slow to race: $hero said a snail might be faster [, and] one eye opened [Then|, and then] Thunder <ran|bolted> like the wind [, while] they clung to his mane [, and] he did do mud after all.
      Roll the sofa down the hill: $hero gave the sofa a push [, and] they all jumped on [, so] it <rolled|rattled> down the hill [It|and] went through some washing [, and] Thunder called it his best ride yet.
  - id: knight
    sprite: shield
    paragraphs:
      - A knight stood on the bridge [He|, and he] was called Sir Clank [, and] he held a <big|battered> shield [.|, roaring,] “No one shall pass [First you must|unless you can] beat me!”
      - value: courage
        text: He was as tall as a door [, and] Fizz hid in a pot [, and] $hero felt very small [But $they|but] walked up to him [$they|and] said, “I <will try|accept>.”
      - They waited for him to charge [But|, but] he did not move [, because] he had stood in the rain [He|and] had <rusted|rusted solid> last spring [, so] a robin lived in his helmet.
      - “It will have to be a quiet contest,” he said [“You|, “and you] may pick the game [But|, but] I warn you [I|that I] have never lost [, and] I have never played.”
      - He filled the whole bridge [, and] the moat was full of eels [, so] there was no way around [, and] $hero <thought|considered> for a bit [, while] the clock struck eleven.
    choices:
      Play a game of tag: $hero tapped him [$they|and] said, “You’re it [.”|,” and] Sir Clank tried to give chase [But|, but] he <fell|toppled> flat [, so] they walked over him [, and] he gave $hero his red feather.
      Ask him a riddle: $hero asked what has a bill and a crown [, and] Sir Clank gave up [, so] he let them <crawl|wriggle> under his legs [He|and] gave $hero his tin badge.
      Wash off his rust with bubbles: $hero aimed Fizz at the rust [, and] they <rubbed|scrubbed> until he shone [, so] Sir Clank could move again [He|and] danced off the bridge [But first he|after he] gave $hero his glove.
    question:
      prompt: What did Sir Clank give $hero?
      options: [A feather, A badge, A glove, A sword]
      explanations:
        - After the game of tag, he gave $hero his red feather.
        - He gave up on the riddle and gave $hero his tin badge.
        - When his rust was gone, he gave $hero his glove.
  - id: archer
    sprite: bow-and-arrow
    is_optional: true
    paragraphs:
      - An arrow <flew|whistled> past them [It|and] stuck to a cow [It|, since it] had a rubber tip [, and] the cow just sighed [She|, because she] had nine of them already.
      - “Sorry,” called Lady Wren [“I|, “but I] was aiming at that tree [, and] I never hit a thing [But|, although] I <try|have tried> every day [, so] do keep your heads down.”
      - The path ran across her field [, and] arrows were going all over [, so] one hit the gate [, while] one went straight up [, and] one came back to <her|her own hat>.
      - $hero watched her take aim [, and] her hat was over her eyes [, and] the bow was back to front [But|, but] the tree was quite safe [It|and] had birds <asleep|dozing> in it.
    choices:
      Lift the hat off her eyes: $hero lifted her hat [, and] Lady Wren <gasped|gasped in amazement> [She|, for she] had thought it was night [, so] her next arrow hit the tree [, and] the cow led the cheers.
      Ask her to aim at the cow: $hero told her to aim at the cow [, and] she missed <of course|as usual> [, so] the arrow hit the tree [, and] she danced for joy [, while] the friends ran by.
      Cross the field dressed as the tree: $hero held up two branches [, and] Fizz sat on top [, so] they looked just like the tree [, and] no arrow came near [, while] they <walked|strolled> across the field.
  - id: well
    sprite: coin
    is_optional: true
    paragraphs:
      - The tower gate was locked [, and] a well stood next to it [It|and] cleared its throat [.|and said,] “I am a wishing well [But|, but] I have water in my ears.”
      - Fizz had two gold coins [They|that] were his whole <hoard|dragon hoard> [, and] he threw one in [He|and] wished for a key [, so] up came a bee [She|, who] was not happy.
      - That left just one coin [, so] Fizz gave it a kiss [He|and] handed it to $hero [, while] the bee <buzzed|grumbled> off [, and] the well hummed a little tune.
      - The next wish had to work [, and] $hero thought about it [, because] a ladder might be an adder [, and] a rope might be soap [, so] this would take some <care|serious care>.
    choices:
      Wish for a bee: $hero wished for a bee [, and] the well got it wrong again [, so] up came a key [It|that] fit the gate <just right|perfectly> [, and] Fizz said he had loosened it.
      Write the wish down: $hero wrote the wish on a leaf [, and] the well read it [It|and] sent up a key [Then|, and then] it sent back both coins [, because] it <loved|adored> getting letters.
      Wish the water out of its ears: $hero shouted a wish for the well [, and] its ears went pop [, so] it heard birds at last [It|and] was very <glad|grateful> [, so] it opened the gate for free.
  - id: scroll
    sprite: scroll
    is_optional: true
    paragraphs:
      - The first room was a library [, where] a scroll <jumped|sprang> off the shelf [It|and] wrapped itself around Fizz [, because] no one had read it for years [, and] it was lonely.
      - “Read me,” it <said|rustled> [“I|, “for I] am all about turnips [, and] I am just two miles long [, and] there is a twist at the end [It|, which] is a very big turnip.”
      - Only Fizz’s nose stuck out [, and] a <sad|miserable> bubble came from it [, so] $hero pulled at the paper [But|, but] it held on tight [It|and] began on chapter one.
      - There was no time for turnips [But|, but] the scroll meant no harm [, so] $hero looked around the room [, where] a mouse sat by the fire [She|and] had nothing <to do|whatever to do>.
    choices:
      Promise to come back on Sunday: $hero promised to come on Sunday [, and] the scroll <let go|unwound> with joy [, so] Fizz spun like a top [He|and] had words on his tummy [They|, and they] said “best with butter.”
      Ask the mouse to read it: $hero called the mouse over [, and] she <loved|adored> turnips [, so] she began to read [, and] the scroll went soft [, while] Fizz slid out of the bottom.
      Skip to the end: $hero found the last line [$they|and] read it with a gasp [, and] the scroll was very <proud|flattered> [, so] it took a bow [That|, which] dropped Fizz on the rug.
  - id: stairs
    sprite: bell
    paragraphs:
      - The tower had a hundred steps [, and] halfway up hung the bell [, where] a troll held the rope [He|and] had hairy ears [He|and] <checked|squinted at> his watch [It|, which] said almost noon.
      - value: perseverance
        text: The steps were <slick|slippery> with magic [, so] $hero slid back down [But $they|but] got up again [$they|and] crawled on [Soon|, until] $they reached the troll.
      - “I am never late,” he <said|rumbled> [“I|, “and I] ring it every day [, so] I have never had lunch [, because] lunch is at noon [That|, which] is a <shame|terrible shame>.”
      - value: honesty
        text: Fizz said it was a holiday [But|, but] that was not true [, so] $hero told the real story [, and] the troll <nodded|nodded thoughtfully> [But|, but] a job was a job.
      - One bong would set the spell [, and] the king would honk forever [He|and] would eat pond weed [, so] Fizz <shook|trembled> all over [, while] the troll spat on his hands [He|and] bent his knees [He|and] got ready.
      - $hero looked up [, and] the bell was <huge|absolutely enormous> [, and] the troll looked hungry [, while] the watch went tick [Soon|, until] ten seconds were left.
    choices:
      Fill the bell with bubbles: $hero lifted Fizz up [, and] he blew with all his might [Soon|, until] the bell was full of foam [, so] it only said blup [That|, which] <does not count|hardly counts> as noon.
      Send the troll to lunch: $hero offered to hold the rope [, and] the troll <wiped|dabbed> his eyes [Then|before] he went off for some soup [, so] noon had to wait [, and] they ran on up.
      Put a sock on the clapper: $hero pulled off a sock [$they|and] <put|stretched> it on the clapper [, so] the bell only said fump [, and] the troll checked his ears [, while] they ran on up.
    question:
      prompt: Why did the noon bell not ring?
      options: [It was full of foam, The troll went to lunch, It had a sock on, The rope broke]
      explanations:
        - Fizz filled it with bubbles, so it only said blup.
        - $hero held the rope while the troll went for soup.
        - $hero put a sock on the clapper, so it only said fump.
  - id: ball
    sprite: crystal-ball
    is_optional: true
    paragraphs:
      - Near the top were three doors [, and] a crystal ball sat on a stool [It|and] knew which one was right [But|, but] it had a cold [, so] it was full of <fog|swirling fog>.
      - “I see a tall stranger,” it <said|sniffed> [“No,|, “but no,] that is the lamp [.”|,” and] it gave a big sneeze [It|that] made snow fall inside it [, and] Fizz said bless you.
      - One door led to the top [But|, but] one led to the moat [, and] one led to last Tuesday [That|, which] had been wet and dull [, so] they did not want to <guess|risk a guess>.
      - The ball gave a shiver [, because] the window was open [, and] no one had dusted it for weeks [, while] a <small|muffled> sob came from somewhere [, and] $hero stood still to think.
    choices:
      Wrap the ball in a scarf: $hero wrapped it in a scarf [, and] the ball warmed up [, so] the fog <went|melted> away [, and] there was the blue door [, and] someone small sat behind it.
      Give the ball a bubble bath: $hero gave the ball a bath [, and] Fizz did the bubbles [Soon|, until] it <shone|sparkled> like new [It|and] showed them the blue door [Then|before] it asked for a duck.
      Listen at each door: $hero listened at each door [, and] the first one splashed [, while] the next one rained [But|, but] the blue one <cried|sniffled> [, so] that was the one they took.
  - id: crown
    sprite: crown
    is_optional: true
    paragraphs:
      - Just then there was a crash [, and] the king flew in the window [He|, because he] had found his wings [But|, but] he had not found his brakes [, so] he <hit|collided with> a coat stand.
      - His crown <fell|bounced> off [It|and] rolled along the floor [Then|before] it went out on the ledge [, where] it stopped at the very edge [, and] a crow gave it a look.
      - “He needs that,” <said|squeaked> Fizz [“A|, “because a] spell must know who you were [, and] the crown is the only clue [Without it|, and without it] he could be anyone [He could even be|, even] my aunt.”
      - The ledge was very thin [, and] the wind was <strong|ferocious> [, so] the crown began to rock [, while] the crow hopped closer [, and] the king ate a fern.
    choices:
      Fish for it with the coat stand: $hero poked the coat stand out [$they|and] hooked the crown <at once|on the first try> [But|, but] the crow came too [He|and] was king for a second [Then|before] Fizz shooed him off.
      Catch it in a bubble: $hero told Fizz to blow gently [, and] a <big|shimmering> bubble took the crown [It|and] floated back inside [, where] it popped over the king [, and] Fizz went pink with pride.
      Use the king’s long neck: $hero held the king by the feet [$they|and] <poked|steered> him out the window [, and] his neck just reached [, so] he got the crown himself [He|and] honked a short speech.
  - id: attic
    sprite: magic-wand
    paragraphs:
      - At the top sat a girl [She|who] hid under a desk [, and] her name was Tilly [She|, and she] was the wizard’s pupil [, and] the wand <shook|trembled> in her hand.
      - after: throne
        variants:
          - She would not come out [, so] $hero held out the sticky bun [, and] Tilly had missed breakfast [, so] she <crept|inched> out after it [She|and] spoke with her mouth full.
          - She was crying too hard to talk [, so] $hero gave her the royal napkin [, and] she blew her nose [It|, which] <took|lasted> a long time [Then|, and then] she crawled out.
          - The wand shot a green spark [But|, but] $hero held up the silver spoon [, so] the spark <hit|bounced onto> a stool [It|, which] turned into a duck [, and] Tilly crawled out.
      - “It is his birthday,” she <said|sobbed> [“I|, “so I] wrote a spell [It|that] was meant to say song [But|, but] my writing is so bad [, and] the wand read swan.”
      - value: kindness
        text: $hero sat by her [$they|and] said we all make mistakes [Then|, and then] $they told her a few [Soon|, until] Tilly gave a <small|watery> smile.
      - The wand had one spark left [But|, but] Tilly was scared [, while] the swan <sat|glared> at the window [, so] they all looked at $hero [, because] noon would not wait.
    choices:
      Help Tilly write the spell neatly: $hero ruled some lines [, and] Tilly wrote <slowly|painstakingly> [Soon|, until] each letter was clear [Then|, and then] she waved the wand [, and] there stood the king [He|, who] spat out a feather.
      Let Fizz carry the spark in a bubble: $hero nodded to Fizz [He|, who] caught the spark in a bubble [, and] it <floated|wobbled> across the room [It|and] popped on the swan’s beak [, and] there stood the king.
      Ask the king what he wants: $hero asked the king first [, and] he <thought|pondered> about it [Then|before] he tapped Saturday on the calendar [, so] Tilly waved the wand [, and] there he stood in his slippers.
    question:
      prompt: What happened just before the king changed back?
      options: [Tilly wrote neatly, A bubble popped on his beak, He picked a day, The wizard came home]
      explanations:
        - Tilly made each letter clear, and then she waved the wand.
        - Fizz caught the spark in a bubble that popped on the beak.
        - The king tapped Saturday on the calendar first.
  - id: ending
    sprite: dragon
    paragraphs:
      - Then noon rang at last [, and] Tilly said sorry [But|, but] the king just laughed [, because] he had never flown before [, and] it was his best birthday <ever|in years>.
      - value: teamwork
        text: The party was not ready [, so] $hero made a team [, and] Tilly did the cake [, while] Fizz did the dishes [, and] the king <put out|arranged> the chairs.
      - after: attic
        variants:
          - Tilly is now the Royal Wizard [She|, who] writes <very well|beautifully> [, and] she did make that song [It|, which] has one honk [, and] the king <sings|performs> that part.
          - Fizz is now Sir Fizz [, and] he runs a school [, where] big dragons learn to bubble [But|, but] so far they only make fire [, so] he <pats|encourages> them kindly.
          - The king loves Saturdays now [, because] that is his swan day [He|, when he] <flies|soars> over the land [He|and] sees what needs fixing [, while] the royal butler stays indoors.
      - after: knight
        variants:
          - $hero was made a knight [$they|and] wore Sir Clank’s red feather [, while] six cooks stood him up again [, and] he asked for one more game [, because] he was still it.
          - $hero was made a knight [$they|and] wore Sir Clank’s tin badge [Then|when] a shout came from the bridge [, because] he had got the riddle [He|and] was <very|enormously> pleased.
          - $hero was made a knight [$they|and] wore the old glove [, while] Sir Clank danced with all the cooks [, and] the robin <hung on|clung on> tight [Soon|, until] the stars came out.
      - That night Fizz curled up [He|and] snored <small|tiny> bubbles [, while] all was calm [But|, but] someone crept by [He|, and he] wore a crown [He|and] filled the bath [Then|, and then] he slept in it.
inference_questions:
  - prompt: Why did Tilly hide in the tower?
    options: [She felt bad about her mistake, She wanted to be queen, She was playing a game, She did not like birthdays]
    explanation: She meant to give the king a song. When it went wrong, she ran off and hid.
  - prompt: Why did the king go to sleep in the bath?
    options: [He still felt a bit like a swan, His bed was broken, Fizz was in his room, He had lost his crown]
    explanation: Swans sleep on water, and the king had been a swan all morning.
