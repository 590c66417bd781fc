titles:
  - Who Pulled the Plug?
  - $hero and the Leaky Sea
  - The Day the Sea Went Glug
  - $hero and Captain Pinch
  - The Queen’s New Hat
premise:
  goal: Put the plug back before the sea drains away.
  companion: Captain Pinch, a boastful crab who can only walk sideways.
  obstacle: The lobster queen is wearing the plug as a hat.
opening:
  - $hero was at the beach [Then|when] the sea went glug [It|and] slid back down the sand [It|and] did not <come back|return> [, so] the boats sat in the mud [They|and] looked <silly|ridiculous>.
  - A crab ran up sideways [He|and] <stood|balanced> on $hero’s toe [.|, announcing,] “I am Captain Pinch [, and] I have <bad|dreadful> news [Someone|, because someone] has pulled the plug [, and] the sea is running out!”
scenes:
  - id: beach
    sprite: crab
    paragraphs:
      - Pinch was a <great|legendary> hero [At least he|, or at least he] said so [But|, but] the plug was very big [, and] he was the size of a bun [, so] he needed some help [, and] $hero had hands.
      - He blew a <big|shimmering> bubble [It|that] went over $hero’s head [It|and] made a fine helmet [But it|, although it] smelled a bit of crab [But|, but] there was no time to <fuss|complain>.
      - value: curiosity
        text: $hero had lots of questions [$they|and] asked where the water went [Then|, and then] $they dropped in a feather [It|, which] <floated|spiraled> off to the left [, so] now they knew the way.
      - The beach bag lay close by [, and] $hero could take one thing [But|, although] Pinch wanted the sandwiches [He|and] had to be pulled out [, while] the sea gave one more <glug|enormous glug>.
    choices:
      Take the red bucket: $hero took the red bucket [, and] Pinch climbed in [He|and] called it his ship [Then|before] they ran into the waves [, where] the ship sank <at once|immediately> [But|, but] he had planned that.
      Take the rubber duck: $hero took the rubber duck [, and] they <ran|splashed> into the waves [, where] the duck gave a squeak [, so] Pinch saluted it [He|, because he] thought it was an admiral.
      Take the sunglasses: $hero took the sunglasses [, and] they <ran|splashed> into the waves [, where] Pinch tried them on [He|and] looked very cool [But|, but] he could not see [He|and] said sorry to a rock.
    question:
      prompt: What did $hero take from the beach bag?
      options: [A bucket, A rubber duck, Sunglasses, A towel]
      explanations:
        - $hero took the bucket, and Pinch called it his ship.
        - $hero took the duck, and Pinch thought it was an admiral.
        - $hero took the sunglasses, and Pinch tried them on.
  - id: seal
    sprite: seal
    is_optional: true
    paragraphs:
      - Soon they heard a <loud|desperate> bark [It|that] came from a tall rock [, where] a baby seal was stuck [She|, because she] had gone to sleep there [Then|before] the sea had dropped away.
      - “It is a long way down,” she <said|sniffed> [“I|, “and I] have only got flippers [They|, which] are no good for climbing [, and] a gull keeps looking at me [But he|, although he] never says hello.”
      - Pinch knew all about rescues [He|and] had once saved a whale [, so] he <marched|scuttled> up the rock [Then|, but then] he looked down [, and] now two of them were stuck.
      - $hero walked around the rock [It|, which] was wet and <green|slippery> [, and] there was a pool below [But|, but] it was getting small [, while] the gull sat down to watch.
    choices:
      Make a seaweed slide: $hero made a seaweed slide [, and] the seal <shot|whizzed> down it [, while] Pinch rode on her nose [He|and] screamed all the way [But|, although] he said it was a song.
      Tell them both to jump: $hero counted to three [, and] the seal jumped [She|and] made a <huge|spectacular> splash [But|, but] Pinch needed more time [, so] $hero counted to ninety [Then|, and then] the gull pushed him.
      Ask the gull for help: $hero said hello to the gull [He|, who] was just shy [, and] he called his ten brothers [They|, who] <flew|lowered> the seal down [Then they|and then] came back for Pinch.
  - id: dolphin
    sprite: dolphin
    is_optional: true
    paragraphs:
      - The way was long [, so] they went to a bus stop [, where] a dolphin <pulled up|screeched to a halt> [She|, and she] wore a <cap|peaked cap> [, and] ten fish sat on her back.
      - “Tickets, please,” she <said|clicked> [“It|, “and it] is two shells each [But|, although] crabs pay extra [They|, because they] tear the seats [.”|,” and] Pinch hid his claws [He|and] tried to look soft.
      - $hero had no shells [, and] Pinch had just one [But|, but] he was living in it [, so] the dolphin <looked at|frowned at> her watch [, while] the fish began to <tut|grumble>.
      - The next bus was a sea slug [It|that] was due on Friday [, and] Friday was too late [, because] the sea would be gone [, so] $hero had to find some other way to pay.
    choices:
      Pay with a joke: $hero told a joke [It|that] was about a wet sock [, and] the dolphin <laughed|shrieked> with joy [She|and] did three flips [, so] they got there early [But|, although] the fish felt sick.
      Offer to call out the stops: $hero called out the stops [, while] Pinch clipped the tickets [He|and] was <very|remarkably> good at it [But|, but] he did not stop there [, so] the dolphin’s cap has holes now.
      Race the bus instead: $hero asked for a race [, and] dolphins can never say no [, so] she <zoomed|rocketed> off [, while] $hero held her tail [, and] they got a free ride [They|and] came second.
  - id: whale
    sprite: whale
    paragraphs:
      - At last they found the hole [, and] a whale was sitting on it [She|, and she] was called Big Mabel [, and] she kept most of the sea in [But|, but] some still <leaked|gurgled> out.
      - “Do hurry, dears,” she <said|boomed> [“I|, “because I] saw who took the plug [She|, and she] was small and red [She|, and she] went to the Coral Palace [She|and] seemed very pleased.”
      - value: kindness
        text: Mabel looked <tired|exhausted> [She|, because she] had missed her lunch [, so] $hero picked some seaweed [$they|and] fed her every bit [Soon|, until] Mabel gave a <big|grateful> smile.
      - Then her nose began to <itch|twitch> [, because] a shrimp had swum up it [, and] she took a big breath [Then|before] she took one more [, while] Pinch dug himself a hole.
      - A sneeze would blow her away [, and] the sea would <rush|thunder> out [, so] $hero had to act [, for] Mabel had said “ah” twice [, and] we all know what comes next.
    choices:
      Send Pinch in after the shrimp: $hero dug Pinch out [$they|and] sent him up the nose [, where] there was a <short|brief> argument [Then|before] out came the shrimp [, and] Mabel thanked them [She|and] gave $hero a pearl.
      Give Mabel a surprise: $hero swam behind Mabel [$they|and] shouted boo [, and] the sneeze turned into a hiccup [It|that] <shot|launched> the shrimp out [, so] Mabel thanked them [She|and] gave $hero a gold coin.
      Sing to make the shrimp dance out: $hero sang a <fast|lively> song [, and] no shrimp can sit still for that [, so] out he danced [, and] Mabel thanked them [She|and] gave $hero a pink shell.
    question:
      prompt: What did Big Mabel give $hero?
      options: [A pearl, A gold coin, A pink shell, A silver key]
      explanations:
        - Pinch got the shrimp out, and Mabel gave $hero a pearl.
        - A hiccup got the shrimp out, and Mabel gave $hero a coin.
        - The shrimp danced out, and Mabel gave $hero a pink shell.
  - id: turtle
    sprite: turtle
    is_optional: true
    paragraphs:
      - The path split in two [, and] a turtle sat in the middle [He|, and he] was <very old|positively ancient> [He|and] knew every road in the sea [, so] $hero asked him the way.
      - “Well,” said the turtle [Then|, and then] he had a rest [, while] a fish swam by [, and] some weed grew a bit [Then|, until finally] he opened his mouth again [He|and] said, “Now.”
      - Pinch <ran|scuttled> up and down [, because] this could take all week [, and] the sea was getting lower [Soon|, until] they could see the sun [It|, which] was much too close.
      - The turtle did want to help [But|, but] his words were slow [They|and] could not be <rushed|hurried> [, so] $hero looked at his shell [It|, which] was <all green with moss|completely covered in moss>.
    choices:
      Ask him to point: $hero asked him to point [, and] a flipper flew up <at once|instantly> [, because] only his words were slow [, so] they thanked him [They|and] were far away [Then|when] he said, “Left.”
      Scrub the moss off his shell: $hero scrubbed the shell [, and] there was a map on it [That|, which] <surprised|astonished> the turtle [He|, since he] had never seen his back [, and] the map said to go left.
      Guess until he nods: $hero guessed right [But|, but] the turtle did not move [, so] $hero guessed left [, and] his head went <slowly|gradually> down [But he|, although he] may have been asleep [But|, but] left it was.
  - id: jellyfish
    sprite: jellyfish
    is_optional: true
    paragraphs:
      - They came to a dark <gap|canyon> [It|that] was full of jellyfish [They|, who] glowed pink and blue [They|and] were having a dance [, so] stingers swung all over the place.
      - “Come and join us,” they <called|sang> [“We|, “for we] hardly ever sting [, and] we only do it by mistake [.”|,” and] one of them waved [She|and] stung her friend [He|, who] said it was fine.
      - Pinch had a hard shell [, so] he <walked|swaggered> right in [But|, but] he came out fast [, and] his eyes were lit up [They|and] blinked on and off [, while] he spoke of other things.
      - There was no way around [, so] $hero watched the dance [It|, which] went up and down [It|and] kept time with a drum [, and] the drummer was a <sleepy|drowsy> clam.
    choices:
      Dance through in time with the drum: $hero learned the steps [$they|and] <spun|twirled> through the crowd [, while] Pinch danced sideways [, and] no one got stung [, and] they even won a prize [It|, which] was a wet cake.
      Start a game of statues: $hero shouted, “Freeze [!”|,” and] the jellyfish stopped [But they|, although they] still wobbled a bit [, so] the friends <crept|tiptoed> past [, and] no one said to start again [, so] they may still be there.
      Ask the clam for a slow song: $hero asked for a slow song [, and] the clam was glad to play one [, so] the jellyfish yawned [They|and] <rose|drifted> up like balloons [Soon|, until] the way was clear.
  - id: blowfish
    sprite: blowfish
    is_optional: true
    paragraphs:
      - Next came a <thin|narrow> tunnel [, where] a blowfish was going home [, and] Pinch said good day [But|, but] he said it too loudly [, so] the fish puffed up [He|and] stuck fast.
      - “Now look,” <said|squeaked> the blowfish [“I|, “I] do this when I worry [, and] being stuck makes me worry [, so] I get bigger [Then|, and then] I get more stuck.”
      - $hero tried to push him [But|, but] he was all spikes [, and] Pinch told him to calm down [That|, which] never works on anyone [, so] the tunnel began to <creak|creak alarmingly>.
      - A line of fish had formed [They|, and they] all wanted to get by [, while] the blowfish shut his eyes [, so] $hero sat down by him [$they|and] <had a think|considered the problem>.
    choices:
      Take slow breaths with him: $hero took a slow breath [, and] the blowfish took one too [, so] he got a bit smaller [, and] they did ten more [Soon|, until] he was <tiny|no bigger than a plum> [He|and] swam off smiling.
      Make him laugh: $hero made a funny face [, and] the blowfish <laughed|spluttered> [That|, which] let all the air out [, so] he zoomed down the tunnel [He|and] made a rude noise all the way.
      Ask about his favorite thing: $hero asked what he liked best [It|, and it] turned out to be buttons [, and] he talked about round ones [He|and] forgot to worry [, so] he <got small|shrank> [He|and] never even noticed.
  - id: shark
    sprite: shark
    paragraphs:
      - The Coral Palace had one gate [, and] a shark lay across it [He|, and he] had three hundred teeth [, so] Pinch stepped back [He|and] said that $hero could <go first|have the honor>.
      - value: courage
        text: $hero’s heart was thumping [, and] $their legs felt like string [But|, but] the sea needed help [, so] $they swam up close [$they|and] said good <day|afternoon> to the teeth.
      - “No one may pass,” <said|mumbled> the shark [“I|, “and I] would say it louder [But|, but] I have a loose tooth [It|that] wiggles when I talk [, and] I do not like it.”
      - value: perseverance
        text: $hero asked for a look [, and] the shark said no [, so] $they asked again [$they|and] kept on <asking|coaxing> [Soon|, until] he began to listen.
      - No one had helped him [, because] the fish all swam away [, and] the dentist hid in a pot [, so] he had not slept for days [, and] he was getting <cross|extremely grumpy>.
      - He opened very wide [, and] it was like a cave [, where] one small tooth hung at the back [It|and] <swung|dangled> in the tide [, while] Pinch said goodbye to $hero.
    choices:
      Swim in and pull the tooth: $hero swam right in [$they|and] gave one <quick|tremendous> tug [, and] out came the tooth [, so] the shark was very happy [He|and] opened the gate [But he|, although he] nearly forgot to let $hero out.
      Tie the tooth to the gate: $hero found some string [$they|and] tied the tooth to the gate [Then|before] Pinch <pushed|shoved> it open [, and] the tooth went ping [, so] that was two jobs done.
      Give him a chewy sponge: $hero gave him a sponge [, and] the shark <bit|chomped> down [, so] the tooth stuck in it [, and] he did not feel a thing [He|and] waved them through the gate.
    question:
      prompt: How did the shark’s tooth come out?
      options: [$hero pulled it, The gate pulled it, It stuck in a sponge, The dentist pulled it]
      explanations:
        - $hero swam into his mouth and gave one tug.
        - The tooth was tied to the gate, and Pinch opened it.
        - The shark bit a sponge, and the tooth stuck in it.
  - id: anchor
    sprite: anchor
    is_optional: true
    paragraphs:
      - The palace garden was full of junk [, because] the queen <liked|collected> lost things [, so] there were boots and bottles [, and] a bath stood on the lawn [, while] an anchor leaned on the door.
      - The anchor had a label [It|that] said back scratcher [, and] the bath was a soup bowl [, for] the queen had never seen a ship [She|and] had <to guess|simply guessed>.
      - Pinch rolled up his sleeves [But he|, although he] did not have any [, and] he <pushed|heaved> at the anchor [Soon|, until] he was red in the face [But|, but] he was always red.
      - The anchor did not move [It|, since it] weighed as much as a cow [, and] there was no other door [, so] $hero <looked at|inspected> all the junk [, because] some of it might help.
    choices:
      Lift it with bottles of air: $hero tied on lots of bottles [They|that] were still full of air [, and] the anchor <rose|floated> up [It|and] sailed over the wall [, while] Pinch took a bow.
      Tip it over with an oar: $hero slid an oar under it [$they|and] jumped on the end [, so] the anchor <fell|toppled> over [It|and] rang the bath like a bell [, and] the door swung open.
      Dig under it with a boot: $hero dug with a boot [, while] Pinch gave orders [Soon|, until] the anchor <sank|slid> into the hole [, and] they stepped over it [They|and] wiped their feet on the mat.
  - id: octopus
    sprite: octopus
    is_optional: true
    paragraphs:
      - In the hall they met an octopus [He|, who] was the royal cook [He|and] was making eight things at once [But|, but] he had rushed [, so] his arms were in a <knot|dreadful knot>.
      - “The queen wants her tea,” he <said|wailed> [“But|, “but] I cannot find my ends [, and] one arm is in the soup [, while] one is <holding|stirring> my ear [, and] I do not have ears.”
      - He could take them to the queen [But|, but] first he had to get free [, so] Pinch offered to snip [, and] the octopus went white [Then|before] he squirted ink at the wall.
      - $hero looked at the knot [It|, which] had a spoon in it [It|and] <moved|wriggled> all the time [, while] the soup began to boil [, and] a bell rang for tea.
    choices:
      Follow one arm at a time: $hero picked one arm [$they|and] followed it over and under [Then|before] $they did the next [Soon|, until] all eight were free [, and] the cook <hugged|embraced> them both [He|and] led them to the queen.
      Pour on some slippery oil: $hero tipped oil on the knot [, and] the cook <shot|slithered> out [He|and] slid down the hall [, so] they ran after him [At last|, until] he stopped at the queen’s door.
      Spin him the other way: $hero spun the cook around [, and] his arms flew out [They|and] set the table by mistake [, so] he was <very pleased|delighted> [He|and] wobbled off to show them the queen.
  - id: queen
    sprite: lobster
    paragraphs:
      - There sat the lobster queen [, and] the plug was on her head [, while] its chain hung by one eye [.|, and she cried,] “Look at my hat [I found it|, which I found] just lying there!”
      - after: beach
        variants:
          - Her guards <ran|charged> at them [But|, but] they were only shrimps [, so] $hero swung the red bucket [$they|and] scooped them all up [, and] Pinch said they could be his crew.
          - Her guards <ran|charged> at them [, so] $hero squeezed the rubber duck [It|, which] gave a loud squeak [, and] they all stood still [They|, because they] thought it was an admiral too.
          - Her guards <ran|charged> at them [, so] $hero put on the sunglasses [$they|and] looked just like a star [, and] the guards stopped [They|and] asked $them to sign their shells.
      - value: honesty
        text: The whole court said it was lovely [But|, but] $hero would not fib [$they|and] spoke up <kindly|politely> [.|, saying,] “It does look nice [But|, but] it is not a hat [It|, because it] is a plug.”
      - “I love my hat,” <said|sighed> the queen [“No|, “because no] one used to look at me [, and] now they all stare [, so] I will never take it off [.”|,” and] she folded her claws.
      - Far off Mabel gave a <groan|mighty groan> [She|, for she] could not hold on [, and] the roof was already dry [, so] $hero had one last chance [, while] Pinch kept quiet.
    choices:
      Offer Pinch as a better hat: $hero put Pinch on the queen [, where] he waved both claws [, and] the whole court <gasped|applauded> [, because] no other hat could do that [, so] the queen handed over the plug.
      Take her up to see the dry beach: $hero took her to the top [, where] the queen saw the stuck boats [, and] a starfish <was stuck|lay panting> in the mud [, so] she went very quiet [She|and] took off the plug.
      Make her Keeper of the Plug: $hero spoke of a <big|glorious> job [Only a queen could do it|that only a queen could do] [, for] the plug needed a keeper [, and] the whole sea would watch her [, so] she ran to put it back.
    question:
      prompt: Why did the queen give back the plug?
      options: [She got a better hat, She saw the dry beach, She got a big job, It hurt her head]
      explanations:
        - Pinch sat on her head, and no other hat could wave.
        - She saw the stuck boats and the starfish in the mud.
        - She became Keeper of the Plug, with the whole sea watching.
  - id: ending
    sprite: spiral-shell
    paragraphs:
      - Mabel got up at last [, and] the plug went in with a thump [Then|, and then] it rained all night [Soon|, until] the sea was full again [, and] the boats <bobbed|bobbed happily> about.
      - value: teamwork
        text: The plug had to be tight [, so] $hero made a team [, and] the shark pushed [, while] Mabel leaned [, and] Pinch called the time [Soon|, until] not one drop <got out|escaped>.
      - after: queen
        variants:
          - Pinch is now the Royal Hat [He|, who] goes to all the best parties [He|and] tells the queen his stories [, and] she believes every word [, so] they are both <very happy|perfectly content>.
          - The queen felt bad about the beach [, so] she opened a sea hospital [, where] the starfish got well [, and] now she wears a nurse’s cap [It|, which] <suits her|suits her beautifully>.
          - The queen now sits on the plug [She|and] <shines|polishes> it every day [, and] fish come from all over [They|and] stand in line to see her [, while] Pinch sells the tickets.
      - after: whale
        variants:
          - $hero walked back up the beach [, and] Mabel’s pearl was in $their pocket [, while] a <big|spiral> shell lay on the towel [It|and] had not been there before [, so] $hero held it up.
          - $hero walked back up the beach [, and] Mabel’s coin <shone|glinted> in the sun [Then|when] a wave brought a shell [It|and] set it down gently [, so] $hero held it up.
          - $hero walked back up the beach [, and] Mabel’s gift was in $their hand [It|, where it] <shone|gleamed> pink in the sun [, and] a sound came from inside [, so] $hero held it up.
      - Most shells sound like waves [But|, but] this one had a <small|familiar> voice [It|that] told a long story [, and] the story was about a crab [He|who] saved the sea all by himself.
inference_questions:
  - prompt: Why did the queen love her hat so much?
    options: [It made others notice her, It kept her dry, It was a gift from Mabel, It was made of gold]
    explanation: She said that no one used to look at her. With the hat on, they all did.
  - prompt: Whose voice was in the shell at the end?
    options: [Captain Pinch’s, Big Mabel’s, The queen’s, The shark’s]
    explanation: The story was about a crab who did it all by himself. Pinch loves to brag!
