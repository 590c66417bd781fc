titles:
  - $hero and the Missing Star
  - Who Took the Bedtime Star?
  - Toast in Space
  - The Night the Star Went Out
  - $hero and Bolt Blast Off
premise:
  goal: Put the Bedtime Star back in the sky.
  companion: Bolt, a robot who makes toast when he is nervous.
  obstacle: The Grumble took the star because he is afraid of the dark.
opening:
  - One night the Bedtime Star <went out|vanished> [, and] no one on Earth could sleep [, so] the cows sat up in bed [, while] the babies sang songs [, and] $hero stared at the sky.
  - Then a rocket landed outside [, and] out rolled a <small|dented> robot [.|, who announced,] “My name is Bolt [, and] I used to be a toaster [But|, but] now I <save|rescue> stars.”
scenes:
  - id: launch
    sprite: robot
    paragraphs:
      - Bolt needed a captain [, because] he had one <small|embarrassing> problem [He|, which was that he] got scared a lot [, and] then he went ding [, and] hot toast shot from his head.
      - $hero pulled on some boots [, and] pajamas would do for the rest [, since] there was no time to change [, for] the whole world was awake [, and] even the moon <was yawning|was yawning helplessly>.
      - value: curiosity
        text: $hero <looked at|examined> the sky again [$they|and] asked where stars could hide [That|, which] was how they saw the trail [It|that] was made of gold dust [It|and] led past Mars.
      - The rocket was <very small|extremely cramped> [It|and] was mostly full of bread [, so] just one more thing would fit [, and] $hero had to pick fast [, because] Bolt was counting down from ten.
    choices:
      Take a jar of jam: $hero grabbed the jam [, and] the rocket <shot up|thundered upward> with a roar [, while] Bolt hugged the jar [He|, because he] had made toast for years [But|, yet] he had never met jam.
      Take a long rope: $hero grabbed the rope [, and] the rocket <shot up|thundered upward> with a roar [But|, but] one end hung out the door [It|, where it] caught a sock from next door [That|, and that] sock went to space.
      Take a book of jokes: $hero grabbed the joke book [, and] the rocket <shot up|thundered upward> with a roar [, while] Bolt read page one [He|and] laughed very hard [Then|, until] a screw fell out of his ear.
    question:
      prompt: What did $hero take on the rocket?
      options: [A jar of jam, A long rope, A joke book, A red drum]
      explanations:
        - The rocket had room for one thing, and $hero grabbed the jam.
        - $hero grabbed the rope, and it caught a sock.
        - $hero grabbed the joke book, and Bolt read page one.
  - id: satellite
    sprite: satellite
    is_optional: true
    paragraphs:
      - Soon they met an old satellite [She|, who] had gone around Earth for years [She|and] saw all that went on [, so] she knew about the star [But|, but] she was <too dizzy to talk|far too dizzy to discuss it>.
      - “I have been spinning since Monday,” she <said|groaned> [“Something|, “because something] big rushed past [It|and] bumped my left wing [, and] now I cannot stop [, so] my lunch is everywhere.”
      - $hero watched her go by [Then|, and then] she went by again [, while] Bolt tried to keep up [Then|, until] his head came <loose|unscrewed> [, and] $hero had to twist it back on.
      - They had to slow her down [But|, but] space has no brakes [, and] there is nothing to hold [, so] $hero <looked around|searched> the rocket [, while] the satellite turned a bit green.
    choices:
      Run the other way on top of her: $hero hopped on top [$they|and] ran the other way [Soon|, until] the satellite <came to a stop|creaked to a halt> [She|and] pointed with one wing [, for] the thief had gone that way [He|, and he] had purple fur.
      Throw her a soft pillow: $hero threw a pillow [It|, which] burst on her wing [, so] she stopped in a cloud of fluff [Then|and then] she sneezed out a clue [, and] it seemed the thief had <very big|gigantic> feet.
      Spin the rocket to match her: $hero made the rocket spin too [Soon|, until] the satellite seemed quite still [, and] she was glad to chat [, while] Bolt <slid|tumbled> around the walls [, and] she said the thief had been shaking.
  - id: comet
    sprite: comet
    is_optional: true
    paragraphs:
      - A bit later the engine coughed [It|, then] said putt [It|and] went <quiet|completely silent> [, because] it was full of crumbs [But|, although] Bolt said he had no idea why [He|, and he] would not look at $hero.
      - Just then a comet came by [She|, and she] was made of ice [She|and] had a long blue tail [, and] she was late for a party [It|that] had started a hundred years ago.
      - “I can give you a tow,” she <called|shouted> [“But|, “but] I never stop [, and] I never slow down [, so] you will have to catch me [, and] no one has done that yet.”
      - Her tail swept toward them [It|and] filled the window with snow [, while] Bolt <hid|trembled> under the seat [, so] it was all up to $hero [, and] there would be just one chance.
    choices:
      Hook her tail with an umbrella: $hero held out an umbrella [It|, which] hooked the icy tail [, and] off they went like a sled [, while] the bumps shook out every crumb [Soon|, until] the engine <woke up|spluttered awake> again.
      Let Bolt use his magnet: Bolt turned on his magnet [It|, which] stuck to the comet’s earring [But|, but] it also <pulled in|attracted> nine forks [, so] they jingled across the sky [Soon|, until] the wind blew the engine clean.
      Ask her to loop around: $hero asked for one big loop [, and] the comet loved to show off [, so] she curled around the rocket [She|and] <threw|launched> it like a ball [That|, which] got the engine going.
  - id: saucer
    sprite: flying-saucer
    paragraphs:
      - They got to Mars [, where] a flying saucer stopped them [, and] out <popped|squeezed> Officer Zib [He|, who] had five eyes [He|and] wore five pairs of glasses [, so] he never missed a thing.
      - “No one gets past me,” he <said|declared> [“Something|, “because something] big came this way [It|and] had a light [, and] it was crying [, so] my road is all wet.”
      - value: honesty
        text: Zib asked who had bent his sign [, and] no one had seen it happen [But|, but] $hero <told the truth|confessed> [, because] the rocket had hit it [, so] they fixed it together.
      - Bolt went ding [, and] the toast hit Zib’s hat [That|, which] did not help at all [, because] Zib took out <a|a tremendous> rule book [He|and] began to read.
      - The book had nine hundred pages [, and] Zib was a <slow|painfully slow> reader [, while] back home no one could sleep [, so] $hero needed a plan [, because] the night was <going|slipping away> fast.
    choices:
      Challenge Zib to a staring contest: $hero stared at Zib [, and] Zib stared back [But|, but] five eyes are hard to keep open [, so] the middle one blinked [, and] he had lost [, and] he waved them on [He|and] gave $hero a <gold|gleaming> medal.
      Sing Zib to sleep: $hero sang a <soft|gentle> song [, while] Bolt hummed along [, and] Zib’s eyes shut one by one [Soon|, until] he began to snore [Then|, whereupon] his hat floated off [It|and] landed on $hero.
      Ask Zib to help with the case: $hero asked Zib for help [, and] no one had ever done that [, so] he turned pink with <joy|delight> [He|and] opened the road at once [Then|, and then] he gave $hero his best whistle.
    question:
      prompt: What did $hero get after meeting Officer Zib?
      options: [A medal, A hat, A whistle, A pair of glasses]
      explanations:
        - Zib lost the staring contest and gave $hero a medal.
        - Zib fell asleep, and his hat landed on $hero.
        - Zib was glad to help and gave $hero his best whistle.
  - id: market
    sprite: red-paper-lantern
    is_optional: true
    paragraphs:
      - Next came the Moon Market [It|, which] was lit by red lanterns [, and] you could buy anything there [, for] one shop sold square bubbles [, while] another sold <old|secondhand> thunder.
      - The lantern seller had news [, because] someone big had come by [He|and] had bought ninety lamps [But|, but] they were too <dim|feeble> [, and] off he ran.
      - She knew which way he went [But|, but] nothing here was free [, and] she did not take money [, since] it just floated away [, so] she wanted something <new|astonishing> [It|that] had to be from Earth.
      - $hero checked both pockets [But $they|but] found only fluff [, and] Bolt <held out|offered> some toast [But|, but] she took it for a doormat [, so] $hero thought of home.
    choices:
      Teach her to play hopscotch: $hero drew a hopscotch game [, and] the seller took one hop [It|, which] lasted ten minutes [, because] things fall slowly there [But|, but] at last she landed [She|and] <told|showed> them the way.
      Show her how to whistle: $hero showed her how to whistle [, and] she had three mouths [, so] she was soon a whole band [, and] the shoppers <clapped|applauded> [, while] she drew the way on Bolt’s back.
      Tell her about rain: $hero told her about rain [But|, but] she did not believe a word [, since] water cannot fall from the sky [She|, and she] called it a <great|marvelous> story [She|and] paid with a map.
  - id: alien
    sprite: alien
    is_optional: true
    paragraphs:
      - On a tiny planet they met an alien [She|, who] was called Pip [She|and] was stuck upside down [, because] she had <stepped|tumbled> in a hole [It|that] was shaped like a foot.
      - The foot was <huge|absolutely huge> [, and] a bus could park there [, and] it had seven toes [, so] Bolt counted them twice [Then|before] he went ding [, and] the toast <flew|sailed> right around the planet.
      - “That is the Grumble’s footprint,” said Pip [“He|, “and he] used to be my neighbor [But|, but] then his sun went out [, and] he never comes to play [, so] I <miss him|miss him terribly>.”
      - Pip wanted to get out [, because] her ears were full of sand [But|, but] the hole was deep [, and] the sides were <smooth|slippery> [, so] $hero knelt down to think it over.
    choices:
      Build steps out of toast: $hero said boo to Bolt [, and] out came some toast [, so] they did that forty times [Soon|, until] there were steps to the top [, and] Pip <ate|munched> them on her way up.
      Tip the planet over: $hero gave the planet a push [It|, and it] rolled over like a ball [, so] Pip dropped out of the hole [She|and] landed in Bolt’s arms [She|, where she] <asked|begged> to do it again.
      Tickle Pip until she floats: $hero tickled Pip’s feet [, and] she began to giggle [That|, which] filled her up like a balloon [, so] she <rose|drifted> out of the hole [She|and] waved to them from the sky.
  - id: antenna
    sprite: satellite-antenna
    is_optional: true
    paragraphs:
      - Next they found a radio dish [It|that] stood on a lonely rock [It|and] listened to all of space [, so] $hero put on the headphones [, while] Bolt <turned|adjusted> the big dial.
      - First they heard Earth [, where] the whole world was counting sheep [But|, but] the sheep were <worn out|exhausted> [They|and] had stopped jumping [, so] there was a long line at the fence.
      - Then they heard a deep voice [It|that] came from far away [It|and] sang a <shaky|trembling> little song [, and] the song was about morning [But|, but] it kept stopping for sniffs.
      - There was a button marked Talk [But|, but] the battery was <low|nearly empty> [, so] they could send just one message [, and] $hero took a deep breath [, while] Bolt held very still.
    choices:
      Tell Earth that help is coming: $hero told Earth to hang on [, and] a <great|tremendous> cheer came back [, while] the sheep sat down for a rest [, and] someone asked about clean socks [That|, which] could only be Grandma.
      Sing along with the deep voice: $hero sang the next line [, and] the deep voice stopped [Then|until] it <said|whispered> a small thank you [It|, which] came from behind Pluto [, so] Bolt turned the rocket that way.
      Let Bolt say hello: $hero let Bolt talk [But|, but] he was too <shy|nervous> [, so] all of space heard one ding [Then|, and then] every toaster on Earth dinged back [, and] Bolt sat up a bit taller.
  - id: rocks
    sprite: gem-stone
    paragraphs:
      - The trail led into the Glass Rocks [They|, which] <shone|glittered> like jewels [They|and] crashed like pans [, and] there were thousands of them [, so] Bolt shut his eyes [But he|, although he] was the one driving.
      - $hero took the wheel just in time [, as] a pink rock <flew|hurtled> past [, and] a green one took off the mirror [Then|before] a blue one knocked on the door [It|and] rolled away.
      - value: perseverance
        text: $hero tried to find a gap [But|, but] the rocks pushed back [, and] the next try was worse [But|, yet] $hero kept going [At last|, until] try six <worked|got them halfway>.
      - Far ahead was a cave [It|that] had a gold glow [, so] the star was in there [But|, but] big rocks blocked the way [They|and] were <coming|approaching> fast.
      - Bolt went ding three times [Soon|, until] the toast was knee deep [, and] $hero had to think fast [, because] the rocket was only made of tin [, and] it was <not even theirs|due back on Tuesday>.
    choices:
      Zoom through at top speed: $hero hit the red button [, and] the rocket <shot|streaked> through a gap [It|that] was just a bit too thin [, so] they reached the cave safely [But|, but] all the paint was gone.
      Get out and hop across: $hero took Bolt by the hand [, and] they hopped from rock to rock [, while] each one rang like a bell [, so] they <got to|arrived at> the cave [They|and] had played a whole tune.
      Follow a space snail: $hero spotted a space snail [It|that] knew a safe way through [, so] they <crept|inched> along behind it [They|and] reached the cave at last [But|, although] the rocket was covered in slime.
    question:
      prompt: What happened on the way through the Glass Rocks?
      options: [The rocket lost its paint, The rocks played a tune, The rocket got slimy, The rocket lost a wing]
      explanations:
        - The gap was too thin, so the paint came off.
        - Each rock rang like a bell as they hopped on it.
        - They followed a snail, so the rocket was covered in slime.
  - id: door
    sprite: telescope
    is_optional: true
    paragraphs:
      - A <big|rusty> telescope stood by the cave [It|and] was pointed at Earth [, so] $hero had a look [, and] there was a bedroom window [It|that] had a little night light in it.
      - Someone had sat here a lot [, for] the rock was worn smooth [, and] there were drawings all around [They|, and they] showed lamps and candles [, while] one showed a <big|magnificent> yellow sun.
      - The cave had a round stone door [It|that] had no handle [It|and] had no bell [But|, although] there was a note [It|, which] told the dark to keep out [It|and] said please <twice|eleven times>.
      - Bolt thought they should go home [, because] he had left the oven on [But|, but] he did not own an oven [, so] $hero patted his lid [$they|and] <looked for|hunted for> a way in.
    choices:
      Knock and say you are not the dark: $hero knocked on the door [$they|and] said it was not the dark [, so] a voice asked for proof [, and] Bolt <lit up|illuminated> his nose [Then|, at which] the stone rolled slowly back.
      Slide some toast under the door: $hero slid toast under the door [, and] something <ate|crunched> it [, so] $hero held the next bit farther back [Soon|, until] the door had to open [, and] the two friends slipped inside.
      Climb down the chimney: $hero climbed down the chimney [, and] Bolt came next [But|, but] he was not made for climbing [, so] he <fell|clattered> the whole way [He|and] landed in a very large slipper.
  - id: lamps
    sprite: glowing-star
    is_optional: true
    paragraphs:
      - The cave was full of old lamps [They|that] had all burned out [, and] gold light came from the back [, where] the Bedtime Star sat in a teacup [She|and] looked <very cross|thoroughly annoyed>.
      - “You took your time,” she said [“I|, “for I] have been here all night [, and] he is very <nice|polite> to me [But|, but] he hugs too hard [, and] now one of my points is bent.”
      - The star could not fly like that [She|and] could only go in circles [, so] she showed them [She|and] <crashed|collided> with a bump [Then|, and then] she said it was the wall’s fault.
      - Heavy steps were coming near [They|and] made the lamps <shake|rattle> [, so] time was short [, and] $hero looked at the bent point [, while] Bolt tried hard not to ding.
    choices:
      Warm the point in Bolt’s toaster: $hero popped the star into Bolt [He|, who] set himself to light brown [, and] she came out warm and straight [But she|but] smelled of breakfast [, so] she <hopped|fluttered> off to cool down.
      Tie the point with a bootlace: $hero pulled out a bootlace [$they|and] tied the point up straight [Then|, and then] $they added a bow [, and] the star <loved|adored> it [She|and] flew off to find a mirror.
      Tell her to take a big stretch: $hero showed her how to stretch [, and] the star reached up high [Soon|, until] her point went pop [It|and] was as good as new [, so] she did a <happy|triumphant> loop.
  - id: grumble
    sprite: alien-monster
    paragraphs:
      - Then they saw the Grumble [He|, who] was as big as a house [He|and] had purple fur [, and] he <scooped up|snatched up> the star [He|and] held it tight [, while] his knees knocked together.
      - after: launch
        variants:
          - He began to roar [, so] $hero opened the jam [$they|and] spread it on Bolt’s toast [, and] the Grumble took a <small|cautious> bite [Then|, after which] he was too sticky to roar.
          - He backed away fast [He|and] slipped into a deep crack [But|, but] $hero still had the rope [, so] the two friends <pulled|heaved> hard [Soon|, until] he popped out like a cork.
          - He began to roar [, so] $hero opened the joke book [$they|and] read the one about the cow [, and] the roar turned into a <giggle|chuckle> [It|that] shook dust from the roof.
      - value: courage
        text: $hero could see a lot of teeth [$they|and] wanted very much to run [But $they|but] took one step closer instead [Then|, and then] $they held out a hand [It|that] <shook|trembled> only a little.
      - “Please do not take my star,” he <said|whimpered> [“My|, “because my] own sun went out [, and] the nights here never end [, so] I hide under my bed [But|, but] I do not fit.”
      - value: kindness
        text: A <big|gigantic> tear ran down his nose [, so] $hero climbed up his arm [$they|and] dried it with a sleeve [Then|, and then] $they sat with him [Soon|, until] the sniffs had stopped.
      - Earth needed the star [But|, but] the Grumble needed something too [, so] $hero thought it over [, while] Bolt <waited|waited hopefully> [, and] the star tapped her foot.
    choices:
      Invite the Grumble to Earth: $hero asked the Grumble to come along [, because] Earth has a sun every day [, so] he let go of the star [He|and] packed his <toothbrush|enormous toothbrush> [Then|, and then] he rode home on the roof.
      Build him a night light: $hero took a bulb from the rocket [, and] Bolt gave his spare wire [, so] they soon had a night light [It|that] <shone|glowed> like warm toast [, so] the Grumble smiled [He|and] let the star go.
      Show him the good things in the dark: $hero led the Grumble outside [$they|and] asked him to open one eye [, and] he saw a million <small|distant> lights [They|that] only show in the dark [, so] he smiled [He|and] let go.
    question:
      prompt: How did $hero help the Grumble?
      options: [By taking him to Earth, By making a night light, By showing him the night sky, By giving him the rocket]
      explanations:
        - $hero asked him to come to Earth, where the sun rises every day.
        - $hero made a night light from a bulb and some wire.
        - $hero led him outside to see a million lights.
  - id: ending
    sprite: globe-showing-americas
    paragraphs:
      - The Bedtime Star flew back to her place [She|and] shone down on Earth [, where] the cows lay down [, and] the babies stopped singing [Then|, until there] came one <big|colossal> yawn [It|that] went around the world.
      - value: teamwork
        text: She hung a bit crooked [, so] $hero took one side [, while] Bolt took the other [, and] they lifted together [Soon|, until] she was <just right|perfectly straight>.
      - after: grumble
        variants:
          - Now the Grumble lives next door [He|, where he] sleeps under a street lamp [, and] he works at the school [He|, where he] helps children cross the road [, and] the cars <always|absolutely always> stop.
          - The Grumble loved his night light [, so] he made a hundred more [He|and] opened a shop [, and] now ships <come from far|arrive from distant galaxies> [, because] lots of monsters need one too.
          - The Grumble now stays up all night [He|and] gives names to the stars [, and] he has done six thousand [But|, but] he saved the <best|brightest> one for last [That|, and that] one is called $hero.
      - after: saucer
        variants:
          - Bolt flew $hero home [, where] the bed was still warm [, and] Zib’s medal went on the wall [It|, where it] still <shines|sparkles> at night [It|and] sometimes seems to blink.
          - Bolt flew $hero home [, where] the bed was still warm [, and] Zib’s hat went on the bedpost [But|, although] it must go back soon [, because] it <snores|snores dreadfully>.
          - Bolt flew $hero home [, where] the bed was still warm [, and] Zib’s whistle went under the pillow [It|, where it] is <ready|waiting patiently> [, since] space may need help again.
      - $hero shut $their eyes at last [, while] the rocket rose over the roofs [, and] something lay by the window [It|, and it] was warm and <brown|golden> [It|and] had five points.
inference_questions:
  - prompt: Why did the Grumble take the star?
    options: [He was scared of the dark, He wanted to eat it, He was angry with Earth, He wanted to sell it]
    explanation: His sun went out, and he hid under his bed. He needed a light to feel safe.
  - prompt: What did $hero find by the window at the end?
    options: [Toast from Bolt, The Bedtime Star, A rock from Mars, Fur from the Grumble]
    explanation: It was warm, and the rocket had just left. Bolt is the one who makes toast!
