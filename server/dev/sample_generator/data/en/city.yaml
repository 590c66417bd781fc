titles:
  - Stop That Pizza!
  - $hero and the Runaway Lunch
  - The Pizza That Took the Bus Lane
  - $hero and Noodle on a Roll
  - A Hundred Candles for Nonna
premise:
  goal: Bring a giant pizza to Nonna Rosa's hundredth birthday party.
  companion: Noodle, a long dog who thinks only of food.
  obstacle: The pizza rolls across the city and ends up on the town hall clock.
opening:
  - Nonna Rosa was a hundred today [, so] the whole street made a pizza [It|that] was as tall as a door [, and] $hero had to <mind|guard> it [The party was|until the party began] at six.
  - Noodle the dog helped too [He|, and he] was very long [He|and] thought only of food [, so] he gave it one <small|innocent> sniff [, and] it tipped on its edge [It|and] rolled out the door.
scenes:
  - id: shop
    sprite: pizza
    paragraphs:
      - “That was not me,” said Noodle [“It|, “because it] was only my nose [, and] my nose is a long way off [, so] I cannot always stop it [.”|,” and] he <licked|guiltily licked> his lips.
      - value: honesty
        text: The baker came in [He|and] asked where it was [, and] $hero could have blamed the wind [But $they|but] told him the truth [$they|and] <said|promised> $they would get it back.
      - The shop stood on a hill [, so] the pizza picked up speed [It|and] <went|thundered> past the bank [, where] it stopped for a red light [Then|before] it rolled on.
      - Noodle could follow the smell [, and] he was already outside [But|, although] his back half was still in the shop [, so] $hero had just a moment [$they|and] could <grab|snatch> one thing.
    choices:
      Take the oven gloves: $hero pulled on the oven gloves [They|, which] looked like two fish [, and] off they <ran|sprinted> down the hill [, while] Noodle ate the clues [They|, which] were mostly olives.
      Take the ball of string: $hero took the ball of string [, and] off they <ran|sprinted> down the hill [, while] Noodle asked if it was spaghetti [Then he|and then] asked again [, because] things can change.
      Take the long bread stick: $hero took the long bread stick [, and] off they <ran|sprinted> down the hill [, while] Noodle stayed very close [He|and] never took his eyes off it [, so] he hit a mailbox.
    question:
      prompt: What did $hero take from the shop?
      options: [Oven gloves, A ball of string, A bread stick, A rolling pin]
      explanations:
        - $hero took the oven gloves that looked like two fish.
        - $hero took the string. Noodle hoped it was spaghetti.
        - $hero took the bread stick. Noodle never took his eyes off it.
  - id: skateboard
    sprite: skateboard
    is_optional: true
    paragraphs:
      - The pizza went into the skate park [It|, where it] shot up a ramp [It|and] did a <double|perfect double> flip [, and] all the skaters cheered [They|and] asked who its coach was.
      - Then it <flew|sailed> over the fence [, and] the gate was far away [, so] a girl held out her board [.|, saying,] “You can have a go [But|, but] it does not like corners.”
      - Noodle lay down on it [But|, but] he hung off both ends [, and] he said it was no use [, because] his legs were too short [, and] he had not <eaten|eaten properly> for six minutes.
      - The ramp was very tall [, and] a pipe ran under the fence [, while] a <big|bouncy> hedge grew on top [, so] $hero put on a helmet [$they|and] did up the strap.
    choices:
      Jump the big ramp: $hero tucked Noodle under one arm [$they|and] <shot|hurtled> up the ramp [, and] they flew over the fence [, while] his ears flapped like wings [, and] the board rolled home by itself.
      Roll through the pipe: $hero lay flat on the board [, and] they <rolled|rumbled> into the pipe [, where] Noodle fit just right [He|and] wanted to live there [But|, but] they popped out the far end.
      Bounce off the hedge: $hero aimed for the hedge [It|, which] <threw|catapulted> them over the fence [, and] they landed on their feet [, while] a bird sat on the helmet [She|and] asked to go back.
  - id: taxi
    sprite: taxi
    is_optional: true
    paragraphs:
      - $hero waved down a taxi [$they|and] shouted, “Follow that pizza [!”|,” and] the driver began to cry [She|, because she] had waited years for a chase [, so] she put on her <best|special racing> hat.
      - They went about ten steps [Then|before] they hit a traffic jam [, and] Noodle sat up fast [He|, since he] had heard the word jam [, so] $hero had to <tell him|explain it gently>.
      - A duck was the cause [She|, for she] sat in the road [, and] she had nine ducklings [They|who] could not get up the curb [, so] all the cars <waited|waited and grumbled>.
      - The pizza rolled on [It|and] got smaller and smaller [Soon|, until] it looked like a cookie [, while] the driver <bit|chewed> her hat [, and] $hero opened the door.
    choices:
      Use Noodle as a ramp: $hero leaned Noodle on the curb [, and] the ducklings <walked|waddled> up his back [, while] he tried not to giggle [Then|, and then] the road was clear [, so] the taxi zoomed on.
      Lift the ducklings in the driver’s hat: $hero <took|borrowed> the driver’s hat [$they|and] gave each duckling a lift [But|, although] one went around twice [Then|, and then] the road was clear [, so] the taxi zoomed on.
      Give the ducks a ride: $hero asked the ducks to hop in [, and] they sat in the front [, where] they <quacked|quacked loudly> at the cars [, and] it sounded like a siren [, so] the whole street made way.
  - id: bus
    sprite: bus
    paragraphs:
      - Down the road stood a bus [It|that] had a flat tire [, and] the driver was looking for a spare [Then|when] one came rolling by [, so] he <put|bolted> it on.
      - “Nice wheel,” he <said|remarked> [“It|, “although it] smells a bit of cheese [But|, but] I am running late [, and] I never stop for anyone [.”|,” and] he climbed into his seat.
      - value: courage
        text: The driver looked very <cross|fierce> [, and] the whole bus was staring [, so] $hero’s mouth went dry [But $they|but] stepped on board [$they|and] said, “That is our pizza.”
      - The engine was too loud [, so] he did not hear a word [, and] Noodle gave a <howl|heartbroken howl> [, because] the road ahead was muddy [, and] mud is not a topping.
      - The real spare was on the roof [, and] a bell hung by the door [, while] the people all had shopping bags [, so] $hero looked around fast [, while] the bus began to <shake|shudder>.
    choices:
      Ring the bell again and again: $hero rang the bell ten times [Soon|, until] the driver came to look [, and] he undid the pizza [But|, but] it <rolled|bounced> off again [, so] he gave $hero a bus ticket.
      Point to the spare on the roof: $hero pointed at the roof [, and] the driver went red [He|and] swapped the wheels [But|, but] the pizza <rolled|bounced> off again [, so] he gave $hero his cap.
      Get the whole bus to shout: $hero counted to three [, and] the whole bus <yelled|bellowed> “Pizza [!”|,” so] the driver took it off [But|, but] away it rolled again [, and] a lady gave $hero a balloon.
    question:
      prompt: What did $hero get at the bus?
      options: [A ticket, A cap, A balloon, A tire]
      explanations:
        - $hero rang the bell, and the driver handed over a ticket.
        - $hero pointed to the spare, and the driver handed over his cap.
        - After the big shout, a lady gave $hero a balloon.
  - id: soccer
    sprite: soccer-ball
    is_optional: true
    paragraphs:
      - The trail led to a soccer game [, where] the pizza got past six players [It|and] went in the goal [, so] the crowd went <wild|absolutely wild> [, while] the pizza left by a hole in the net.
      - The referee blew his whistle [He|and] <pointed|glared> at $hero [.|, shouting,] “You are on the field [, so] you must be playing [, and] no one leaves before the penalty.”
      - The keeper was <huge|gigantic> [She|and] had hands like trays [, and] she had not let one in all year [Then|, until] the pizza came along [, so] she was in a bad mood.
      - $hero put down the ball [, and] the crowd went quiet [, while] Noodle <looked at|gazed at> the orange slices [, and] the smell of cheese grew faint [, so] this had to be quick.
    choices:
      Kick it as hard as you can: $hero gave it a <big|thunderous> kick [, and] one shoe flew left [, so] the keeper saved the shoe [, while] the ball rolled in [, and] they ran off to loud cheers.
      Pass to Noodle: $hero passed to Noodle [He|, who] thought it was a <big|giant> meatball [, so] he chased it into the net [He|and] kept on going [, and] $hero ran after him.
      Roll it very slowly: $hero gave it a tiny tap [, and] the keeper dived too soon [, so] she dived again and again [Soon|, until] she was <worn out|exhausted> [Then|, and then] the ball crept in.
  - id: guitar
    sprite: guitar
    is_optional: true
    paragraphs:
      - In the square they lost the smell [, because] there were ten food stalls [, and] Noodle’s nose went all ways at once [Soon|, until] he tied himself in a <knot|complicated knot> [He|and] fell over.
      - A man sat there with a guitar [, and] he had seen it all [But|, but] he only spoke in songs [, and] his song was stuck [He|, because he] needed a <rhyme|decent rhyme>.
      - “I saw your pizza rolling by,” he sang [“It|, “and it] nearly made me drop my pie [It|, then it] took a turn beside the <ark|old stone ark> [, and] off it went toward the hmm.”
      - He played the last bit again [But|, but] the word would not come [, and] the pigeons all <groaned|groaned together> [, because] he had been at it for ages [, so] $hero had a try.
    choices:
      Sing “park”: $hero sang out “park [.”|,” and] the man jumped for joy [, because] that was the very place [, so] they undid Noodle [They|and] <ran|dashed> off [, while] the pigeons clapped.
      Sing “shark”: $hero sang out “shark [.”|,” and] the man liked that better [But|, although] he had meant the park [, so] they <ran|dashed> off there [, and] his shark song is now a big hit.
      Let Noodle finish the song: $hero held up Noodle [He|, who] gave one <loud|magnificent> bark [That|, which] made the man think of park [, so] off they ran [, and] someone threw Noodle a coin.
  - id: icecream
    sprite: soft-ice-cream
    is_optional: true
    paragraphs:
      - At the park gate was an ice cream van [, and] the pizza had hit its handle [, so] the machine would not stop [, and] a <big|towering> white hill had grown [It|and] blocked the whole path.
      - “Help,” said the hill [It|, which] had a lady in it [, and] only her hat stuck out [, while] Noodle stood very still [He|, because he] had <had this dream|dreamed of this> before.
      - “The switch is at the back,” she <said|shivered> [“But|, “but] I cannot find my arms [, and] I am getting rather cold [, so] do be quick [, and] mind the sprinkles.”
      - The hill kept on growing [It|and] had <got to|swallowed> a bench [, while] a school trip stopped to stare [, and] they all had spoons [, so] $hero rolled up $their sleeves.
    choices:
      Let Noodle eat a tunnel: $hero said, “Go [!”|,” and] Noodle went in like a drill [, so] $hero crawled after him [$they|and] hit the switch [, and] Noodle said he was <a bit hungry|ready for dinner> now.
      Call the school trip over: $hero called the children over [, and] thirty spoons went to work [Soon|, until] the lady <came out|emerged> [She|and] hit the switch [, and] the teacher called it a science lesson.
      Climb over and slide to the switch: $hero climbed the cold hill [$they|and] <slid|skidded> down the back [, where] one foot hit the switch [, so] the lady was saved [She|and] gave them a cone each.
  - id: kite
    sprite: kite
    paragraphs:
      - They caught up at the pond [, where] the pizza was slowing down [But|, but] it rolled over a kite string [, and] the wind gave a <puff|sudden gust> [, so] up it went.
      - A small boy held the string [, and] his feet left the grass [.|, as he called,] “I do not mind [But|, but] I must be home for my bath [, and] I am going the wrong way.”
      - value: kindness
        text: His lip began to <shake|tremble> [, so] $hero forgot the pizza [$they|and] ran along under him [$they|and] told him not to worry [, because] he came first.
      - value: curiosity
        text: $hero watched the flags [$they|and] <asked|wondered> why they dipped [Then|, and then] $they saw it [, for] the wind came in puffs [, so] there would be a gap.
      - The pizza <hung|hovered> over the pond [, and] the ducks looked up [They|and] opened their beaks [, while] Noodle ran in circles [He|and] told them to get their own.
      - The boy’s boots were just in reach [, and] a tree stood close by [, and] there was a <big|deep> heap of leaves [, so] $hero had to choose [, because] the wind was picking up.
    choices:
      Grab the boy’s boots: $hero <grabbed|seized> the boots [, and] Noodle grabbed $hero [, so] they pulled the boy down [, and] he landed on Noodle [But|, but] the kite flew off with the pizza.
      Catch him from the tree: $hero <ran|scrambled> up the tree [$they|and] caught the boy going by [, so] he landed on a branch [He|and] said thank you [But|, but] the kite flew off with the pizza.
      Tell him to drop into the leaves: $hero told him when to let go [, and] he landed in the leaves [He|and] came up <smiling|beaming> [But he|, although he] now needed two baths [, and] the kite flew off with the pizza.
    question:
      prompt: Where did the boy with the kite land?
      options: [On Noodle, On a branch, In the leaves, In the pond]
      explanations:
        - They pulled the boy down, and he landed on Noodle.
        - $hero caught him from the tree, so he landed on a branch.
        - He let go of the string and landed in the leaves.
  - id: bicycle
    sprite: bicycle
    is_optional: true
    paragraphs:
      - They could not keep up on foot [Then|, but then] a <long|peculiar> bicycle came by [It|, and it] had five seats [, and] three old ladies rode it [They|, and they] were on their way to the party.
      - “Hop on,” they <said|chorused> [“We|, “because we] went to school with Rosa [, and] we are only ninety-nine [, so] we like to go fast [, and] we took off the brakes.”
      - They <shot|tore> down the street [, while] Noodle flew out behind like a scarf [, and] $hero kept one eye on the pizza [Then|until] the road ran out [, because] men were digging it up.
      - There was a plank on the left [, and] a car wash was on the right [, and] <a big|an enormous> hole lay in front [, so] the ladies asked $hero to pick [They|, since they] had left their glasses at home.
    choices:
      Ride across the plank: $hero called out, “Left [!”|,” and] they <rode|wobbled> over the plank [, while] one lady did her knitting [, and] the men took off their hats [Then|as] the town hall came in sight.
      Go through the car wash: $hero called out, “Right [!”|,” and] in they went [, where] the brushes <spun|whirled> [, and] Noodle came out fluffy [, so] they were all clean for the party.
      Pedal hard and jump the hole: $hero called out, “Faster [!”|,” and] the ladies whooped [, so] they <flew|soared> over the hole [, and] some teeth flew out [But|, but] Noodle caught them.
  - id: helicopter
    sprite: helicopter
    is_optional: true
    paragraphs:
      - Then a news helicopter came <down|clattering down> [, and] a man leaned out [He|, and he] had a big microphone [.|and shouted,] “A flying saucer is over the city [, and] it has mushrooms on it!”
      - The blades made a <big|tremendous> wind [It|that] pushed the pizza higher [, and] bits of cheese blew off [, so] Noodle ran about below [He|and] saved as many as he could.
      - “It may want to meet the mayor,” the man <said|continued> [“We|, “so we] will fly even closer [.”|,” and] $hero shouted at him to stop [But|, but] he could not hear.
      - Those blades would slice it up [, and] it was too soon for slices [, so] $hero looked around [, and] there was some chalk [, and] there was a <big|giant> camera pointing down.
    choices:
      Write a message in chalk: $hero wrote “It is lunch” in chalk [, and] the man read it out [, so] the helicopter <backed|swerved> away [, and] the whole city felt hungry [, while] the kite sailed on.
      Act out eating a pizza: $hero acted out a big bite [, and] Noodle played the cheese [, so] the man <got it|understood> at last [, and] he flew off [, while] the kite sailed on.
      Point at something more exciting: $hero pointed down the street [, where] a cat sat in a box [, and] that is always big news [, so] the helicopter <rushed|clattered> off [, while] the kite sailed on.
  - id: clock
    sprite: fire-engine
    paragraphs:
      - The kite hit the town clock [, where] the pizza got stuck [It|and] hung from the big hand [, so] a fire engine <came|came wailing> [, and] Chief Bell took $hero up the ladder.
      - after: shop
        variants:
          - The crust was still hot [, and] the chief could not hold it [But|, but] $hero had the oven gloves [$they|and] <got|eased> it off the hand [, while] the crowd held its breath.
          - The pizza began to slip [But|, but] $hero had the ball of string [$they|and] threw a <loop|lasso> around it [, so] it hung there like a yo-yo [, while] the crowd held its breath.
          - The ladder was a bit too short [But|, but] $hero had the bread stick [$they|and] <poked|nudged> the pizza free [, so] it slid to the ledge [, while] the crowd held its breath.
      - value: perseverance
        text: The cheese was stuck to the clock [, so] $hero pulled [But|, but] it just <got long|stretched> [, and] $they pulled again [$they|and] did not stop [Soon|, until] the last string snapped.
      - “We have a problem,” <said|muttered> the chief [“It|, “because it] will not fit in my engine [, and] the party is across town [, and] it is nearly six [.”|,” and] Noodle <howled|howled miserably> below.
      - $hero could see the whole city [, and] there was Nonna’s roof garden [, where] a tiny lady sat in a chair [, while] the wind <pulled|tugged> at the kite [, and] the square filled with people.
    choices:
      Fly the pizza there by kite: $hero held the kite [, and] the chief clipped on a safety line [Then|before] they <sailed|glided> over the roofs [, and] Noodle swung below [Soon|, until] they landed at Nonna’s feet.
      Bring the party to the square: $hero used the chief’s loudspeaker [$they|and] asked Nonna to come over [, so] she slid down a pole [She|and] <drove|commandeered> the second fire engine [, and] she got there by six.
      Slice it and pass it along: $hero cut a hundred slices [, and] the crowd made a line [It|that] <went|stretched> across the city [, so] each slice went from hand to hand [Soon|, until] the first reached Nonna.
    question:
      prompt: How did Nonna get her pizza?
      options: [It came by kite, She came to the square, People passed it along, It came by bus]
      explanations:
        - They flew over the roofs and landed at Nonna’s feet.
        - Nonna came to the square in the second fire engine.
        - Each slice went from hand to hand across the city.
  - id: ending
    sprite: dog
    paragraphs:
      - The clock struck six [, and] Nonna Rosa took a bite [She|and] shut her eyes [She|and] chewed <slowly|thoughtfully> [.|before she announced,] “It tastes of fresh air [, and] there is a <hint|delicate hint> of bus.”
      - value: teamwork
        text: There were a hundred candles [That|, which] was a lot [, so] $hero made a team [, and] they blew together [Soon|, until] every flame was out.
      - after: clock
        variants:
          - Then she wanted the kite [, and] no one dared say no [, so] she <flew|looped the loop> till ten [, and] the baker took notes [, so] now all his pizzas fly.
          - The whole city stayed to eat [, and] the mayor danced [, so] now it happens each year [It|, and it] is called Rolling Day [, and] $hero gives the first <push|official push>.
          - Each helper got a bite [, so] they began to chat [But they|, although they] had never met before [, and] now they all say hello [, and] the city feels <nicer|much friendlier>.
      - after: bus
        variants:
          - $hero needed a gift [, so] Nonna got the bus ticket [, and] she was <very glad|delighted> [She|, because she] had plans for Monday [, and] they were nobody’s business.
          - $hero needed a gift [, so] Nonna got the driver’s cap [, and] she put it on <at once|immediately> [She|and] asked where the bus was parked [, so] someone hid the keys.
          - $hero needed a gift [, so] Nonna got the balloon [, and] she was <very glad|delighted> [She|, because she] had lost one once [That|, although that] was ninety years ago.
      - One slice was left [It|that] was saved for breakfast [But|, but] soon the plate was bare [, and] Noodle lay under the table [He|, where he] had a <new|triangular> bump [He|and] blamed his nose.
inference_questions:
  - prompt: What happened to the last slice?
    options: [Noodle ate it, It rolled away, Nonna hid it, The ducks took it]
    explanation: The plate was bare, and Noodle had a bump in his middle.
  - prompt: Why did the pizza taste a bit of bus?
    options: [It had been used as a wheel, The driver had baked it, It had sat on a seat, Nonna ate it on the bus]
    explanation: The driver had a flat tire. He put the pizza on his bus by mistake.
