titles:
  - $hero et l’œuf perdu
  - L’œuf qui disait « $sound »
  - À qui est cet œuf ?
  - Un œuf loin de chez lui
  - $hero, $friend et l’œuf pressé
premise:
  goal: Ramener un œuf perdu dans son nid avant la naissance du bébé.
  companion: $friend, un $friend_kind qui croit tout savoir sur les œufs.
  obstacle: Le papa voit très mal et couve un melon.
opening:
  - Aujourd’hui, $hero $start [, et] tout semble <calme|parfaitement calme> [Soudain|, quand soudain] une chose tombe du ciel [Elle|et] rebondit trois fois [Puis elle|, puis] atterrit dans ses mains [C’est|, et c’est] un <gros œuf|œuf gigantesque>.
  - Un $friend_kind arrive <très vite|à toute allure> [Il|et] salue d’un air important [. « Je|en disant « Je] m’appelle $friend [, et] je sais tout sur les œufs [Alors|, alors] tu peux me croire [Ceci|si je dis que ceci] est une poire. »
scenes:
  - id: start
    sprite: $friend_sprite
    paragraphs:
      - La poire dit « $sound » [Alors|, alors] $friend change d’avis [Puis|, puis] ils voient une étiquette [Elle porte un message. « Je|qui annonce « Je] vais naître ce soir [, et] ma maison est $nest. »
      - value: curiosity
        text: $hero veut en savoir plus [$hero|et] pose mille questions à l’œuf [Puis $hero|, puis] colle son oreille dessus [Quelque chose|, là où quelque chose] fait boum [C’est|, car c’est] un <petit|minuscule> cœur.
      - Le voyage est très long [, et] un œuf ne peut pas partir seul [Il|, puisqu’il] ne sait pas lire les cartes [Alors|, alors] $hero va le porter [, tandis que] $friend se nomme chef <du groupe|de l’expédition>.
      - Mais l’œuf glisse <beaucoup|comme une savonnette> [, et] il a déjà failli tomber [Il|, si bien qu’il] lui faut un bon siège [Alors|, alors] $friend vide son sac [Il y a|, qui contient] trois choses <utiles|plus ou moins utiles>.
    choices:
      Porter l’œuf dans un bonnet: $hero met l’œuf dans le bonnet [, et] l’œuf soupire de plaisir [, car] la laine est <douce|merveilleusement douce> [Puis|, puis] ils se mettent en route [Mais|, même si] $friend a froid à la tête.
      Porter l’œuf dans une casserole: $hero met l’œuf dans la casserole [, et] l’œuf tremble un peu [Alors|, alors] on promet de ne pas le cuire [Puis|, puis] ils se mettent en route [, pendant que] $friend cache le sel.
      Porter l’œuf dans une chaussette: $hero met l’œuf dans la chaussette [, et] l’œuf tousse un peu [, car] elle sent <le fromage|terriblement le fromage> [Puis|, puis] ils se mettent en route [, pendant que] $friend regarde ailleurs.
    question:
      prompt: Dans quoi voyage l’œuf ?
      options: [Dans un bonnet, Dans une casserole, Dans une chaussette, Dans un panier]
      explanations:
        - $hero choisit le bonnet, et l’œuf aime la laine.
        - $hero choisit la casserole, et $friend cache le sel.
        - $hero choisit la chaussette qui sent le fromage.
  - id: racer
    sprite: $racer_sprite
    is_optional: true
    paragraphs:
      - $scenery [Soudain|, quand soudain] arrive un $racer [Il|qui] va plus vite que tout [Il|et] freine <très fort|dans un bruit terrible> [, si bien que] $friend fait trois tours.
      - « Je vous emmène, dit le $racer [Mais|, mais] j’ai un petit problème [Je|, c’est que je] ne sais pas aller lentement [, car] personne ne m’a appris [, et] mon dernier client est encore tout vert. »
      - $friend <aime|adore> cette idée [Il|, parce qu’il] est déjà très fatigué [Mais|, mais] $hero regarde l’œuf [, car] la route tourne beaucoup [, et] personne ne veut arriver avec une omelette.
      - Le $racer ne tient pas en place [Il|et] compte déjà jusqu’à trois [, pendant que] l’œuf dit « $sound » [Sa voix est|d’une voix] <toute petite|toute tremblante> [Il|, si bien qu’il] faut vite une idée.
    choices:
      Poser un verre d’eau sur son dos: $hero pose un verre sur son dos [Le verre|, et ce verre] est plein d’eau [Alors|, alors] le $racer fait très attention [Il|et] ne perd pas une goutte [Mais|, mais] $friend boit tout à l’arrivée.
      Lui chanter une chanson très lente: $hero chante une chanson très lente [, et] le $racer suit le rythme [Il|, si bien qu’il] voit enfin le paysage [Il|et] le trouve <beau|magnifique> [Puis il|, puis il] les dépose très loin de là.
      Lui demander d’aller à reculons: $hero lui demande de reculer [, et] ça va bien moins vite [, si bien que] le voyage est très doux [Mais|, mais] $friend mélange tout [Il|et] dit au revoir en arrivant.
  - id: cold
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Plus tard, il fait <très froid|un froid glacial> [, et] l’œuf devient tout bleu [Puis il|, puis] se met à trembler [Il fait|en faisant] un bruit de grelot [Alors|, alors] il faut s’arrêter un moment.
      - « C’est normal, <dit|affirme> $friend [, car] les œufs changent de couleur [Ils|et] deviennent d’abord bleus [Puis|, puis] il leur pousse des fleurs [C’est|, comme c’est] écrit dans un livre [Je l’ai|que j’ai] presque lu. »
      - L’œuf éternue très fort [, et] $clue [Alors|, alors] $friend ne dit plus rien [, car] ce n’était pas dans le livre [, et] $hero touche la coquille [Elle|, qui] est froide comme un glaçon.
      - Ils n’ont pas de couverture [, et] il n’y a aucune maison [Pourtant|, et pourtant] l’œuf a besoin de chaleur [, et] ça ne peut pas attendre [Alors|, alors] $hero se frotte les mains.
    choices:
      Asseoir $friend sur l’œuf: $hero assoit $friend sur l’œuf [, et] $friend <râle|proteste> un peu [Mais|, mais] le travail lui plaît vite [Il|, au point qu’il] fait même « cot cot » [, pendant que] l’œuf se réchauffe.
      Danser avec l’œuf dans les bras: $hero danse avec l’œuf [, pendant que] $friend fait la musique [, et] ils tournent encore et encore [, si bien que] tout le monde a chaud [, et] l’œuf réclame une autre chanson.
      Lui raconter une histoire d’été: $hero lui raconte une histoire [Elle|qui] parle d’un jour de soleil [, et] c’est très bien raconté [, si bien que] l’œuf se met à transpirer [, pendant que] $friend cherche de l’ombre.
  - id: guard
    sprite: $guard_sprite
    paragraphs:
      - Ils arrivent devant une <grande porte|porte immense> [Là,|, où] un $guard les attend [Il tient|avec] une très longue liste [, et] il les regarde de haut en bas [Puis il|, puis il] montre l’œuf avec son crayon.
      - value: honesty
        text: $friend dit que c’est un ballon [Mais|, mais] $hero ne veut pas mentir [$hero|et] raconte toute la vérité [Alors|, alors] le $guard dit merci [, car] ça ne lui arrive pas souvent.
      - « Personne ne passe sans nom, <dit|déclare> le $guard [, car] je dois tout noter [, et] la règle, c’est la règle [Hier,|, au point qu’hier] j’ai arrêté une mouche [Elle|qui] attend toujours sur sa chaise. »
      - L’œuf dit « $sound » [Mais|, mais] ce n’est pas un nom [Alors|, alors] $friend propose $friend Junior [, et] l’œuf lui tourne le dos [C’est|, ce qui est] une façon très claire de dire non.
      - Le $guard regarde sa montre [, car] la porte va bientôt fermer [, et] la mouche pousse un <soupir|soupir interminable> [Mais|, mais] $hero prend le temps de réfléchir [, parce que] ce nom va servir longtemps.
    choices:
      Appeler l’œuf Caramel: $hero choisit le nom Caramel [, et] l’œuf devient tout rose [Alors|, alors] le $guard le note <bien|soigneusement> [Puis il|, puis il] ouvre la porte en grand [, et] la mouche en profite pour passer.
      Appeler l’œuf Capitaine: $hero choisit le nom Capitaine [, et] l’œuf se tient tout droit [Alors|, alors] le $guard le salue [Puis il|, puis il] ouvre la porte en grand [, et] la mouche en profite pour passer.
      Appeler l’œuf Tonnerre: $hero choisit le nom Tonnerre [, et] l’œuf fait un bruit <terrible|épouvantable> [Alors|, alors] le $guard lâche sa liste [Il|et] ouvre vite la porte [, et] la mouche en profite pour passer.
    question:
      prompt: Quel nom reçoit l’œuf ?
      options: [Caramel, Capitaine, Tonnerre, Petite Poire]
      explanations:
        - Quand il entend le nom Caramel, l’œuf devient tout rose.
        - Quand il entend le nom Capitaine, l’œuf se tient tout droit.
        - Quand il entend le nom Tonnerre, l’œuf fait beaucoup de bruit.
  - id: object
    sprite: $object_sprite
    is_optional: true
    paragraphs:
      - Le chemin se sépare en deux [, et] $friend montre les deux côtés [Comme ça,|, car comme ça] il ne se trompe jamais [Mais|, mais] quelqu’un tousse par terre [C’est|, et c’est] $object qui parle.
      - « Au revoir, dit la voix [C’est|, et c’est] une <mauvaise|affreuse> journée [, car] je déteste les visites [, et] je n’aime pas aider [, et] je ne connais pas le chemin [Alors|, alors] ne me demandez rien. »
      - Pourtant, la voix est toute joyeuse [Elle|et] rit entre deux phrases [, si bien que] $friend se gratte la tête [Puis elle|, surtout quand elle] le trouve très grand [En vrai,|, alors qu’en vrai] il est plutôt petit.
      - Ensuite, la voix crie « à gauche » [, et] $friend part déjà par là [Mais|, mais] $hero le retient à temps [, car] quelque chose est <bizarre|suspect> [, et] ce côté sent très mauvais.
    choices:
      Faire tout le contraire: $hero part vers la droite [, car] la voix parle à l’envers [, et] c’est le bon chemin [Alors|, alors] la voix crie « c’est raté » [Elle|, parce qu’elle] est vraiment très contente.
      Demander si le feu est chaud: $hero demande si le feu est chaud [, et] la voix répond que non [Alors|, alors] tout devient clair [, car] elle parle toujours à l’envers [, et] ils prennent le chemin de droite.
      Laisser l’œuf choisir: $hero pose l’œuf par terre [, et] il roule vers la droite [, pendant que] la voix crie « quelle erreur » [Mais|, mais] elle parle toujours à l’envers [C’est donc|, et c’est donc] le bon chemin.
  - id: sleeper
    sprite: $sleeper_sprite
    is_optional: true
    paragraphs:
      - Bientôt, ils entendent le tonnerre [Mais|, mais] ce n’est pas un orage [C’est|, c’est] un $sleeper endormi [Il|qui] bloque tout le chemin [Il|et] ronfle de tout son cœur [, si bien que] le sol tremble.
      - La secousse fait sauter l’œuf [Il|, qui] vole dans les airs [Puis il|, puis] retombe sur le dormeur [Là, il|, où il] monte à chaque ronflement [Il|et] redescend en disant « $sound ».
      - « Ne le réveille pas, <dit|chuchote> $friend [, car] il se lèverait d’un coup [, et] l’œuf partirait très loin [Il faut donc|, alors il faut] rester sans bruit [, et] pour ça je suis le meilleur. »
      - Puis $friend marche sur un klaxon [, et] plus personne ne respire [Mais|, mais] le dormeur bouge à peine [Il|et] demande $snack [, pendant que] l’œuf roule vers le bord.
    choices:
      Grimper sur la pointe des pieds: $hero grimpe sur la pointe des pieds [, et] chaque ronflement cache un pas [, si bien que] l’œuf est vite sauvé [Puis|, puis] ils passent de l’autre côté [, pendant que] le dormeur rêve de fourmis.
      Attendre en bas, les bras ouverts: $hero ouvre grand les bras [Il|, car il] suffit d’un bon ronflement [, et] en voilà un <énorme|monumental> [Alors|, alors] l’œuf s’envole [Mais|, mais] il retombe juste au bon endroit.
      Parler au dormeur dans son rêve: $hero lui parle tout bas [$hero|et] demande l’œuf poliment [Alors|, alors] le dormeur le rend [Puis il|, puis] se pousse sur le côté [Il fait tout ça|, le tout] sans se réveiller.
  - id: collector
    sprite: $collector_sprite
    paragraphs:
      - Ils mangent $snack [Soudain|, quand soudain] passe un $collector [Il|qui] <adore tout ce qui est rond|collectionne passionnément les objets ronds> [Il|et] <emporte|chaparde> l’œuf sans rien demander [Alors|, alors] ils le <suivent|poursuivent> jusque chez lui.
      - Il a mille boules [Elles|qui] se ressemblent <toutes|étrangement> [, car] il les a peintes en blanc [, si bien que] $friend <embrasse|câline tendrement> un oignon [Il|et] l’appelle « mon petit ».
      - value: perseverance
        text: $hero regarde une boule [Mais|, mais] ce n’est pas l’œuf [, et] la suivante non plus [Pourtant|, et pourtant] $hero n’abandonne pas [$hero|et] en <regarde|examine> cent autres.
      - « Pardon, <dit|bredouille> le $collector [C’est que|, mais] je voulais de la compagnie [, et] les boules ne partent jamais [Enfin,|, même si] elles roulent parfois un peu [, et] je ne sais plus où il est. »
      - value: kindness
        text: Le $collector a l’air <très seul|affreusement solitaire> [Alors|, alors] $hero ne se fâche pas [$hero|et] partage son goûter [Ils|, puis ils] promettent de revenir demain [, et] le voilà qui sourit.
      - Dehors, il se fait tard [, et] l’œuf n’a plus beaucoup de temps [Alors|, alors] $hero demande le silence [, car] il faut bien réfléchir [, pendant que] $friend <pleure|sanglote> à cause de l’oignon.
    choices:
      Appeler l’œuf par son nom: $hero appelle l’œuf par son nom [, et] quelqu’un répond « $sound » [La voix|d’une voix qui] sort d’une botte [, et] l’œuf est bien là [Alors|, alors] ils le sortent doucement [Puis ils|, puis] reprennent la route.
      Chatouiller toutes les boules: $hero chatouille toutes les boules [Elles|, qui] restent très sérieuses [Mais|, mais] on rit dans la baignoire [, et] l’œuf est bien là [Alors|, alors] ils le sèchent [Puis ils|, puis] reprennent la route.
      Chercher la boule la plus chaude: $hero touche chaque boule [Elles|, et elles] sont toutes froides [Mais|, mais] le lit est tiède [, car] l’œuf est sous la couette [Alors|, alors] ils le réveillent [Puis ils|, puis] reprennent la route.
    question:
      prompt: Où est caché l’œuf chez le $collector ?
      options: [Dans une botte, Dans la baignoire, Dans le lit, Dans le four]
      explanations:
        - $hero l’appelle, et la voix sort d’une botte.
        - $hero chatouille les boules, et l’œuf rit dans la baignoire.
        - Le lit est tiède, car l’œuf est sous la couette.
  - id: legs
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Tout à coup, on entend crac [, et] un pied sort de l’œuf [Puis|, puis] un autre pied le suit [Alors|, alors] l’œuf se met debout [Il|et] essaie ses nouvelles jambes [Puis il part|avant de partir] en courant.
      - « Pas de panique, <crie|hurle> $friend [, car] les œufs ne courent pas [, et] tout le monde le sait [Donc|, donc] il ne se passe rien [Mais|, mais] cours plus vite [Il|, parce qu’il] nous échappe. »
      - L’œuf ne voit rien du tout [, puisque] ses yeux sont encore dedans [Alors|, alors] il court dans tous les sens [Il|et] marche sur $friend [Puis il|, puis] revient pour recommencer.
      - Maintenant, il fonce vers un mur [Le mur|qui] a l’air <très dur|terriblement solide> [, et] $hero court derrière lui [Mais|, mais] l’œuf est plus rapide [, et] il ne reste que dix pas.
    choices:
      Crier « $sound » très fort: $hero crie « $sound » [, et] l’œuf s’arrête net [, car] quelqu’un parle enfin sa langue [Alors|, alors] il revient en sautillant [Puis il|, puis] rentre ses deux pieds [Il|et] s’endort aussitôt.
      Lancer le sac devant le mur: $hero lance le sac [Il|, qui] tombe devant le mur [, et] l’œuf rebondit dessus [Il|, si bien qu’il] revient par les airs [Il|et] n’a pas une seule bosse [Puis il|, puis il] rentre ses pieds.
      Jouer à un, deux, trois, soleil: $hero crie « soleil » [, et] l’œuf ne bouge plus [, car] tout le monde connaît ce jeu [Alors|, alors] on peut le ramasser [Mais|, mais] $friend joue aussi [, et] il faut le porter.
  - id: gap
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Ils voient déjà $nest [Mais|, mais] un $gap barre la route [Il|, et il] est <très profond|incroyablement profond> [Alors|, alors] $friend y jette un caillou [, et] quelqu’un le renvoie avec un mot.
      - Le mot interdit les cailloux [Il|et] parle aussi d’un pont [Mais|, mais] le pont est en vacances [Il|et] ne rentre que lundi [Ça|, ce qui] ne les aide pas beaucoup.
      - « Je pourrais sauter, <dit|prétend> $friend [, car] je suis champion de saut [Mais|, mais] j’ai trop mangé [, et] en plus, on est mardi [, et] je ne saute jamais le mardi [C’est|, c’est] de famille. »
      - $hero cherche le long du bord [Là|, où] traîne une longue corde [Il y a aussi un|près d’un] vieux parapluie [, et] l’œuf donne de petits coups [Il|, parce qu’il] est de plus en plus pressé.
    choices:
      Traverser avec la corde: $hero lance la corde [Elle|, qui] s’accroche de l’autre côté [Alors|, alors] ils traversent tout doucement [, pendant que] $friend ferme les yeux [, et] il crie encore longtemps après l’arrivée.
      S’envoler avec le parapluie: $hero ouvre le parapluie [, et] un courant les soulève [Ils|, si bien qu’ils] passent comme une plume [, pendant que] $friend pend au manche [Il|et] appelle ça son plus beau saut.
      Écrire un mot pour demander de l’aide: $hero écrit un mot très poli [Le mot|qui] descend tout doucement [Alors|, et alors] une main <énorme|gigantesque> apparaît [Elle|et] les pose de l’autre côté [Puis elle|, puis] leur fait coucou du doigt.
  - id: farewell
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Ils sont presque arrivés [Mais|, mais] $friend va de moins en moins vite [Il|et] s’arrête pour faire ses lacets [Pourtant, il|, alors qu’il] n’a pas de chaussures [Puis il|, puis il] s’assoit par terre.
      - « J’ai un secret, <dit-il|murmure-t-il> [Je|, c’est que je] ne sais rien sur les œufs [, car] celui-ci est mon premier [, et] je l’aime déjà beaucoup [Alors|, alors] je ne veux pas lui dire au revoir. »
      - $hero avait deviné le début [Mais|, mais] la fin est une surprise [, et] l’œuf a tout entendu [Il|, car il] roule vers $friend [Il|et] se serre contre lui [Il dit|en disant] « $sound » tout bas.
      - Une larme tombe par terre [Mais|, mais] $friend accuse la poussière [, et] la nuit va bientôt venir [Ils|, si bien qu’ils] ne peuvent pas rester là [Alors|, alors] $hero cherche comment le consoler.
    choices:
      Nommer $friend tonton de l’œuf: $hero le nomme tonton de l’œuf [, et] un tonton vient souvent en visite [Il|et] raconte de mauvaises blagues [Alors|, alors] $friend se lève d’un bond [, car] il est fait pour ce métier.
      Laisser $friend porter l’œuf: $hero lui laisse porter l’œuf [, et] $friend avance tout fier [Il lui donne|en lui donnant] beaucoup de conseils [Ils|qui] sont tous faux [Mais|, mais] l’œuf les écoute avec <amour|tendresse>.
      Faire un dessin des trois amis: $hero dessine les trois amis [, et] le dessin est pour $friend [Il|, qui] le regarde très longtemps [Il|et] trouve l’œuf très ressemblant [Puis il|, puis il] se relève avec le sourire.
  - id: nest
    sprite: $parent_sprite
    paragraphs:
      - Ils arrivent enfin au nid [C’est celui de|de] papa $parent [Il|, qui] $parent_look [Il|et] porte des lunettes très sales [, et] il est assis sur un melon [Il lui|, à qui il] chante une berceuse.
      - « Allez-vous-en, <crie|gronde> le papa [, car] mon œuf est en train de dormir [, et] c’est un œuf magnifique [Bon, il|, même s’il] est un peu vert [Il|et] ne dit rien depuis ce matin. »
      - value: courage
        text: Sa voix fait tout trembler [, et] $friend court se cacher [, et] $hero a très peur aussi [Mais $hero|, mais] fait un pas en avant [, car] l’œuf a besoin de son papa.
      - after: start
        variants:
          - Le papa souffle très fort [, et] l’œuf part dans les airs [Mais|, mais] il est dans le bonnet [Le bonnet|, qui] s’ouvre comme un parachute [Il|, si bien qu’il] redescend sans se faire mal.
          - Le papa souffle très fort [, et] des cailloux volent partout [Mais|, mais] l’œuf est dans la casserole [Alors|, alors] $hero met le couvercle [, et] on entend seulement ding, ding.
          - Le papa souffle très fort [Mais|, mais] il sent alors la chaussette [Ça|, ce qui] lui coupe le souffle [Il|, si bien qu’il] ne peut plus crier [, et] $hero en profite pour s’approcher.
      - À ce moment, l’œuf fait crac [, et] une longue fissure apparaît [, car] le bébé veut sortir [Mais|, mais] son papa ne regarde que le melon [Alors|, alors] $hero doit agir tout de suite.
    choices:
      Nettoyer les lunettes du papa: $hero nettoie les lunettes [, et] le papa regarde le melon [Puis il|, puis il] regarde l’œuf [Il|et] devient rouge comme une tomate [Alors il serre|avant de serrer] son vrai œuf contre lui.
      Laisser l’œuf appeler son papa: $hero lève l’œuf bien haut [, et] l’œuf crie « $sound » [Alors|, alors] le papa ne bouge plus [, car] il connaît bien cette voix [, et] il court l’embrasser en pleurant.
      Échanger le melon contre l’œuf: $hero attend le bon moment [, pendant que] $friend occupe le papa [, et] l’échange est parfait [Alors|, alors] le papa sent quelque chose de chaud [Il|et] dit que son œuf va mieux.
    question:
      prompt: Comment le papa retrouve-t-il son œuf ?
      options: [Il le voit avec ses lunettes propres, Il reconnaît sa voix, On le met à la place du melon, Il le reçoit par la poste]
      explanations:
        - $hero nettoie ses lunettes, et il voit enfin le melon.
        - L’œuf crie, et le papa connaît bien cette voix.
        - $hero fait l’échange pendant que $friend occupe le papa.
  - id: ending
    sprite: $parent_sprite
    paragraphs:
      - value: teamwork
        text: La coquille est très dure [Alors|, alors] $hero forme une équipe [, et] le papa tient l’œuf [, pendant que] $friend tape doucement [Ensemble,|, si bien qu’ensemble] ils font un petit trou.
      - L’œuf s’ouvre enfin [, et] voilà un bébé $parent [Il|qui] $baby_action [Il|et] regarde tout le monde [Puis il|, puis il] dit « $sound » [, et] $friend tombe par terre de joie.
      - after: guard
        variants:
          - Le papa adore le nom Caramel [, car] le bébé est très doux [Il|et] colle un peu [, et] il embrasse tout le monde [Il embrasse même|, y compris] un caillou [Il|, puisqu’il] a encore beaucoup à apprendre.
          - Le papa adore le nom Capitaine [, car] le bébé donne déjà des ordres [Il|et] réclame $snack [Puis il|, puis il] envoie tout le monde au lit [, et] personne n’ose protester.
          - Le papa adore le nom Tonnerre [, car] le bébé a le hoquet [, et] on l’entend de très loin [, si bien que] les gens lèvent la tête [, et] certains ouvrent leur parapluie.
      - after: nest
        variants:
          - Maintenant, le papa voit tout [Il|et] trouve le monde <très beau|extraordinaire> [Alors|, alors] il donne une grande fête [Il y a|avec] du melon en dessert [Mais|, mais] lui n’en prend pas.
          - Depuis, ils chantent ensemble [, et] leur chanson est <connue|célèbre> partout [Elle|, car elle] est facile à apprendre [Elle|et] dit seulement « $sound » [, et] $hero a toujours sa place au premier rang.
          - Le papa n’a rien remarqué [Mais|, mais] le melon lui manque un peu [Alors|, alors] $hero le lui rend [, et] le bébé a maintenant un frère [Il|qui] est vert et très sage.
      - $hero rentre avec $friend [, et] ils bâillent en chemin [Soudain|, quand soudain] une chose tombe du ciel [Elle|et] rebondit trois fois [Alors|, alors] $friend la regarde bien [Cette fois,|, et cette fois] c’est une poire.
inference_questions:
  - prompt: Pourquoi le papa est-il assis sur un melon ?
    options: [Il voit mal et le prend pour son œuf, Il le garde pour le dîner, C’est un cadeau de $friend, Il n’a pas de chaise]
    explanation: Ses lunettes sont très sales. C’est pour ça qu’il trouve son œuf un peu vert.
  - prompt: Que sait $friend sur les œufs ?
    options: [Beaucoup moins qu’il ne le dit, Plus que tout le monde, Tout ce que le papa lui a appris, Autant qu’un docteur]
    explanation: Il dit qu’il sait tout, mais au début il prend l’œuf pour une poire.
