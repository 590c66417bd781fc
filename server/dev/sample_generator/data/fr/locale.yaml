quoted_word: « {} »
word_separator: " et "
practice_paragraphs:
  - Il leur faut un code secret [Alors|, alors] $friend propose $words [, et] $hero le répète tout bas [Puis|, puis] ils se serrent la main [C’est|, car c’est] très sérieux.
  - $friend invente une chanson [Elle|qui] dit seulement $words [Mais|, mais] elle reste dans la tête [Alors|, alors] $hero chante aussi [, pendant que] l’œuf bat la mesure.
  - $hero trouve un bout de papier [On y|où on] lit $words [Mais|, mais] personne ne sait pourquoi [, et] $friend trouve ça très beau [Il|, si bien qu’il] le garde.
  - C’est l’heure de jouer un peu [Alors|, alors] $hero épelle $words [, pendant que] $friend vérifie chaque lettre [, et] il n’en manque pas une [Ils|, si bien qu’ils] applaudissent.
  - Il leur manque un cri d’équipe [Alors|, alors] $hero crie $words [C’est|, ce qui est] un peu <bizarre|surprenant> [Mais|, mais] ça marche très bien [, et] $friend crie aussi.
  - Ils passent devant un panneau [On y|où on] lit $words [, et] $hero le dit à voix haute [, pendant que] $friend prend un air savant [, et] l’œuf écoute bien.
  - $friend réclame une devinette [Alors|, alors] $hero donne trois indices [, et] $friend réfléchit longtemps [Puis|, puis] il trouve enfin [, car] la réponse est $words.
  - Ici, il y a de l’écho [Alors|, alors] $hero crie $words [Puis|, puis] ils attendent un peu [, et] l’écho finit par répondre [Mais|, mais] il a une voix de canard.
  - $friend connaît un jeu difficile [Il|où il] faut dire $words [, et] $hero essaie très vite [Mais|, mais] sa langue fait des nœuds [Ils|, si bien qu’ils] éclatent de rire.
  - Ils veulent marquer le chemin [Mais|, mais] les flèches les ennuient [Alors|, alors] $hero écrit $words [, et] $friend ajoute un trait [Il|qui] n’est pas très droit.
  - $friend cherche une formule magique [Alors|, alors] $hero essaie $words [, et] ils attendent un moment [Mais|, mais] rien ne se passe [Pourtant|, et pourtant] ils se sentent mieux.
  - C’est une grande journée [, et] personne ne veut l’oublier [Alors|, alors] $hero prend un crayon [$hero écrit|pour écrire] $words [C’est|, ce qui est] un bon début.
unknown_word_prompt: Ce mot n’est pas encore dans mon petit dictionnaire. Dis-le à voix haute. Que veut-il dire, à ton avis ? Demande à un adulte !
glossary:
  ancien: Qui existe depuis très longtemps.
  aventure: Un voyage où il se passe des choses étonnantes.
  briller: Donner de la lumière, comme le soleil.
  chuchoter: Parler tout bas.
  courage: Ce que tu montres quand tu as peur et que tu essaies quand même.
  courageux: Qui essaie même quand il a peur.
  curieux: Qui veut toujours en savoir plus.
  énorme: Qui est très, très grand.
  explorer: Visiter un endroit nouveau pour le connaître.
  fragile: Qui se casse facilement.
  généreux: Qui aime donner et partager.
  île: Une terre avec de l’eau tout autour.
  lanterne: Une boîte avec une lumière dedans, que tu peux porter.
  lueur: Une petite lumière douce.
  murmure: Un bruit de voix très léger.
  murmurer: Parler d’une voix très douce.
  ombre: La forme sombre qui apparaît quand quelque chose cache la lumière.
  papillon: Un insecte avec de grandes ailes de couleur.
  trésor: Une chose très précieuse, comme de l’or ou des bijoux.
  voyage: Un long chemin pour aller dans un autre endroit.
