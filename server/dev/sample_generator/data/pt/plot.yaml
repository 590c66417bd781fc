titles:
  - $hero e o ovo perdido
  - O ovo que dizia “$sound”
  - De quem é este ovo?
  - Um ovo longe de casa
  - $hero, $friend e um ovo com pressa
premise:
  goal: Levar um ovo perdido até o ninho antes de o bebê nascer.
  companion: $friend, um $friend_kind que acha que sabe tudo sobre ovos.
  obstacle: O papai enxerga mal e está chocando um melão.
opening:
  - Hoje $hero $start [, e] tudo parece <calmo|absolutamente tranquilo> [De repente|, até que de repente] algo cai lá de cima [e] quica três vezes [Depois para|antes de parar] nas suas mãos [É|, e é] um ovo <grande|gigantesco>.
  - Um $friend_kind chega <correndo|em disparada> [Ele|e] se apresenta todo sério [. “Meu|, dizendo “Meu] nome é $friend [, e] eu sei tudo sobre ovos [Então|, então] pode acreditar [Isso|que isso] aí é uma pera.”
scenes:
  - id: start
    sprite: $friend_sprite
    paragraphs:
      - A pera diz “$sound” [Então|, então] $friend muda de ideia [, e] eles veem uma etiqueta [Ela tem um recado. “Vou|que avisa “Vou] nascer hoje à noite [, e] minha casa é $nest.”
      - value: curiosity
        text: $hero quer saber mais [Então|, então] olha o ovo de perto [e] faz um monte de perguntas [Depois|, e depois] encosta a orelha [, até que] ouve um coração <pequeno|minúsculo>.
      - A viagem é muito longa [, e] um ovo não pode ir sozinho [Ele|, porque] não sabe ler mapas [Então|, então] $hero vai junto [, enquanto] $friend se nomeia chefe da <turma|expedição>.
      - Mas o ovo escorrega <muito|feito sabonete> [Ele|e] já quase caiu [Por isso|, por isso] precisa de um bom assento [, e] $friend abre a mochila [Lá dentro|, onde] há três coisas <úteis|mais ou menos úteis>.
    choices:
      Levar o ovo num gorro: $hero põe o ovo no gorro [, e] o ovo suspira <feliz|satisfeito> [, porque] a lã é muito macia [Então|, então] eles seguem viagem [Mas|, mas] $friend fica com frio na cabeça.
      Levar o ovo numa panela: $hero põe o ovo na panela [, e] o ovo treme <um pouco|desconfiado> [Mas|, mas] ninguém vai acender o fogo [Então|, então] eles seguem viagem [, enquanto] $friend esconde o sal.
      Levar o ovo numa meia: $hero põe o ovo na meia [, e] o ovo tosse um pouco [, porque] a meia tem <chulé|um chulé terrível> [Mas|, mas] eles seguem viagem [, enquanto] $friend olha para o outro lado.
    question:
      prompt: Onde $hero leva o ovo?
      options: [Num gorro, Numa panela, Numa meia, Numa cesta]
      explanations:
        - $hero escolhe o gorro, e o ovo gosta da lã.
        - $hero escolhe a panela, e $friend esconde o sal.
        - $hero escolhe a meia que tem chulé.
  - id: racer
    sprite: $racer_sprite
    is_optional: true
    paragraphs:
      - $scenery [De repente|, quando de repente] surge um $racer [Ele|que] é mais rápido que todos [Ele|e] freia com muito barulho [, de modo que] $friend dá três voltas.
      - “Eu dou carona”, diz o $racer [“Mas|, “mas] tenho um pequeno problema [Eu|, pois] não sei ir devagar [, já que] ninguém me ensinou [, e] meu último passageiro ainda está tonto.”
      - $friend acha a ideia <boa|excelente> [Ele|, porque] já está muito cansado [Mas|, mas] $hero olha para o ovo [e] pensa nas curvas [, pois] ninguém quer chegar com uma omelete.
      - O $racer não para quieto [Ele|e] já conta até três [, enquanto] o ovo diz “$sound” <baixinho|com a voz tremida> [Então|, então] é preciso ter uma ideia [, e] tem que ser agora.
    choices:
      Pôr um copo de água em cima dele: $hero põe um copo em cima dele [O copo|, e o copo] está cheio de água [Então|, então] o $racer vai com cuidado [Ele|e] não perde uma gota [Mas|, mas] no fim $friend bebe tudo.
      Cantar uma música bem lenta: $hero canta uma música bem lenta [, e] o $racer segue o ritmo [Assim|, e assim] ele enfim vê a paisagem [e] acha tudo <lindo|deslumbrante> [Depois|, e depois] deixa a turma bem longe dali.
      Pedir para ele ir de ré: $hero pede para ele ir de ré [, e] assim ele vai bem mais devagar [, de modo que] a viagem é suave [Mas|, mas] $friend se confunde [Ele|e] dá tchau na hora de chegar.
  - id: cold
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Mais tarde faz <muito frio|um frio congelante> [, e] o ovo fica azul [Depois|, e depois] começa a tremer [Ele parece|feito] um chocalho [Então|, então] eles precisam parar um pouco no caminho.
      - “Isso é normal”, <diz|garante> $friend [“Os|, “porque os] ovos mudam de cor [Primeiro|, e primeiro] ficam azuis [Depois|, mas depois] dão flores [Está|, como está] escrito num livro [Eu|que eu] quase li.”
      - O ovo espirra com força [e] $clue [Então|, então] $friend fica calado [, porque] isso não estava no livro [, e] $hero toca a casca [Ela|, que] está fria como gelo.
      - Eles não têm cobertor [, e] ninguém mora por ali [Mas|, mas] o ovo precisa de calor [, e] não dá para esperar [Então|, então] $hero esfrega as mãos [e] olha em volta<| com atenção>.
    choices:
      Sentar $friend em cima do ovo: $hero senta $friend no ovo [, e] ele reclama um pouco [Mas|, mas] logo gosta do trabalho [Ele|e] até faz “có có” [, enquanto] o ovo esquenta [e] para de tremer.
      Dançar com o ovo no colo: $hero dança com o ovo [, enquanto] $friend faz a música [, e] eles giram sem parar [, até que] todo mundo fica com calor [, e] o ovo pede mais uma.
      Contar uma história de verão: $hero conta uma história [Ela|que] fala de um dia de sol [, e] a história é muito boa [, tanto que] o ovo começa a suar [, enquanto] $friend procura uma sombra.
  - id: guard
    sprite: $guard_sprite
    paragraphs:
      - Eles chegam a um portão <alto|imenso> [Ali|, onde] trabalha um $guard [Ele|que] tem uma lista comprida [, e] ele olha os dois de cima a baixo [Depois aponta|antes de apontar] para o ovo.
      - value: honesty
        text: $friend diz que é uma bola [Mas|, mas] $hero não quer mentir [e] conta toda a verdade [Então|, então] o $guard <agradece|agradece comovido> [, porque] quase ninguém faz isso.
      - “Ninguém passa sem nome”, <diz|anuncia> o $guard [“Eu|, “porque eu] preciso anotar todos [, e] regra é regra [Ontem|, tanto que ontem] parei uma mosca [Ela|que] ainda está esperando<| pacientemente a sua vez>.”
      - O ovo diz “$sound” [Mas|, mas] isso não vale como nome [Então|, então] $friend sugere $friend Júnior [, e] o ovo vira de costas [Isso|, o que] quer dizer <que não|que detestou a sugestão>.
      - O $guard olha o relógio [, porque] o portão já vai fechar [, e] a mosca suspira <na cadeira|entediada na cadeirinha> [Mas|, mas] $hero pensa com calma [, pois] um nome é para sempre.
    choices:
      Chamar o ovo de Pipoca: $hero escolhe o nome Pipoca [, e] o ovo pula de alegria [Então|, então] o $guard anota <tudo|tudo com capricho> [Depois|, e depois] abre bem o portão [, enquanto] a mosca <passa junto|aproveita para passar>.
      Chamar o ovo de Capitão: $hero escolhe o nome Capitão [, e] o ovo fica bem reto [Então|, então] o $guard bate continência [Depois|, e depois] abre bem o portão [, enquanto] a mosca <passa junto|aproveita para passar>.
      Chamar o ovo de Trovão: $hero escolhe o nome Trovão [, e] o ovo faz um <barulhão|estrondo tremendo> [Então|, então] o $guard derruba a lista [Ele|e] abre o portão depressa [, enquanto] a mosca aproveita para passar.
    question:
      prompt: Que nome $hero dá ao ovo?
      options: [Pipoca, Capitão, Trovão, Pera]
      explanations:
        - Ao ouvir o nome Pipoca, o ovo pula de alegria.
        - Ao ouvir o nome Capitão, o ovo fica bem reto.
        - Ao ouvir o nome Trovão, o ovo faz muito barulho.
  - id: object
    sprite: $object_sprite
    is_optional: true
    paragraphs:
      - O caminho se divide em dois [, e] $friend aponta para os dois lados [Assim|, porque assim] ele nunca erra [Mas|, mas] alguém tosse no chão [É|, e é] $object que fala<| sem parar>.
      - “Tchau, que dia <ruim|horroroso>”, diz a voz [“Eu|, “porque eu] detesto visitas [e] não gosto de ajudar [Também|, e também] não conheço o caminho [Então|, então] não me perguntem nada.”
      - Mas a voz parece muito <feliz|animada> [Ela|e] até dá risada [Então|, então] $friend coça a cabeça [Ela|, ainda mais quando ela] diz que ele é alto [Mas ele é|, embora ele seja] bem baixinho.
      - Depois a voz grita “esquerda” [, e] $friend já vai para lá [Mas|, mas] $hero segura o amigo a tempo [, porque] tem algo <estranho|suspeito> ali [, e] aquele lado cheira muito mal.
    choices:
      Fazer tudo ao contrário: $hero vai para a direita [, porque] a voz fala ao contrário [, e] o caminho é o certo [Então|, então] a voz grita “muito mal” [Ela|e] fica toda <contente|orgulhosa da turma>.
      Perguntar se o fogo é quente: $hero pergunta se o fogo é quente [, e] a voz diz que não [Então|, então] tudo fica claro [, porque] ela fala ao contrário [, e] eles pegam o caminho da direita.
      Deixar o ovo escolher: $hero põe o ovo no chão [, e] ele rola para a direita [, enquanto] a voz grita “que erro” [Mas|, mas] ela fala ao contrário [Então|, então] o caminho é esse mesmo.
  - id: sleeper
    sprite: $sleeper_sprite
    is_optional: true
    paragraphs:
      - Logo eles ouvem um trovão [Mas|, mas] não é tempestade nenhuma [É|, e sim] um $sleeper dormindo [Ele|, que] ocupa o caminho todo [Ele|e] ronca com vontade [, de modo que] tudo <treme|estremece>.
      - Com o tremor o ovo pula [Ele|e] voa pelo ar [Depois cai|até cair] em cima do dorminhoco [Ali|, onde] sobe a cada ronco [e] desce de novo [, enquanto] diz “$sound” todo feliz.
      - “Nada de barulho”, <diz|cochicha> $friend [“Ele|, “porque ele] levanta de um pulo [, e] o ovo vai parar longe [Então|, então] temos que fazer silêncio [, e] nisso eu sou <o melhor|campeão mundial>.”
      - Aí $friend pisa numa buzina [, e] os dois prendem o ar [Mas|, mas] o $sleeper mal se mexe [Ele|e] pede $snack sonhando [, enquanto] o ovo rola para a beirada.
    choices:
      Subir na ponta dos pés: $hero sobe na ponta dos pés [e] só anda durante os roncos [, até que] alcança o ovo [Depois|, e depois] desce pelo outro lado [, enquanto] o $sleeper sonha com formigas.
      Esperar embaixo de braços abertos: $hero abre bem os braços [e] espera um bom ronco [Enfim|, até que enfim] vem um <enorme|monumental> [, e] o ovo sai voando [Mas|, mas] cai bem no lugar certo.
      Falar com o dorminhoco no sonho: $hero fala bem baixinho [e] pede o ovo por favor [Então|, então] o $sleeper devolve [Depois|, e depois] sai da frente com educação [Ele faz tudo isso|, tudo isso] sem acordar.
  - id: collector
    sprite: $collector_sprite
    paragraphs:
      - Eles vão comer $snack [Nisso|, e nisso] passa um $collector [Ele|que] coleciona coisas redondas [Ele|e] leva o ovo sem pedir [Então|, então] eles <correm atrás|o perseguem até a casa dele>.
      - A casa dele tem mil bolas [, e] todas parecem <iguais|idênticas> [, porque] ele pintou tudo de branco [Por isso|, por isso] $friend se confunde [Ele|e] abraça uma cebola [Ele|e] <diz|murmura carinhosamente> “meu pequeno” para ela.
      - value: perseverance
        text: $hero olha uma bola [Mas|, mas] não é o ovo [, e] a próxima também não [Mesmo assim|, e mesmo assim] $hero não desiste [e] <olha|examina pacientemente> mais cem.
      - “Desculpem”, <diz|gagueja> o $collector [“Eu|, “mas eu] só queria companhia [, e] as bolas nunca vão embora [Bom,|, se bem que] às vezes rolam [, e] agora <perdi o ovo|não sei qual delas é o ovo>.”
      - value: kindness
        text: Ele parece muito <sozinho|solitário> [Então|, então] $hero não briga [e] divide o lanche [Depois|, e depois] promete voltar amanhã [, e] ele abre um sorriso<| enorme>.
      - Lá fora já está tarde [, e] o sol vai embora [, e] o ovo tem pouco tempo [Então|, então] $hero pede silêncio [e] <olha a|observa a imensa> montanha branca [, enquanto] $friend <chora|soluça> com a cebola.
    choices:
      Chamar o ovo pelo nome: $hero chama o ovo pelo nome [, e] alguém responde “$sound” [A voz|com uma voz que] vem de uma bota [, e] lá está o ovo [Então|, então] eles o tiram dali [e] seguem viagem.
      Fazer cócegas em todas as bolas: $hero faz cócegas nas bolas [, e] quase todas ficam sérias [Mas|, mas] uma ri na banheira [, e] lá está o ovo [Então|, então] eles o secam bem [e] seguem viagem.
      Procurar a bola mais quentinha: $hero encosta em cada bola [, e] quase todas estão frias [Mas|, mas] há uma morna na cama [, e] lá está o ovo [Então|, então] eles o acordam [e] seguem viagem.
    question:
      prompt: Onde o ovo aparece na casa do $collector?
      options: [Numa bota, Na banheira, Na cama, No forno]
      explanations:
        - $hero chama o ovo, e a voz vem de uma bota.
        - $hero faz cócegas, e o ovo ri na banheira.
        - A única bola morna está na cama.
  - id: legs
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - De repente se ouve um crec [, e] um pé sai do ovo [Depois|, e depois] sai mais um [Então|, então] o ovo se levanta [e] testa os pés novos [Aí ele sai|antes de sair] <correndo|em disparada>.
      - “Calma”, <grita|berra> $friend [“Ovos|, “porque ovos] não correm [, e] todo mundo sabe disso [Então|, então] isso não está acontecendo [Mas|, mas] corra mais rápido [Ele|, que ele] está fugindo da gente.”
      - O ovo não enxerga nada [, pois] os olhos ainda estão lá dentro [Então|, então] ele corre em zigue-zague [e] passa por cima de $friend [Depois|, e depois] volta para pisar de novo.
      - Agora ele vai para um muro [O muro|que] parece <bem duro|extremamente sólido> [, e] $hero corre atrás [Mas|, mas] o ovo é mais rápido [, e] só faltam dez passos<| para o desastre>.
    choices:
      Gritar “$sound” bem alto: $hero grita “$sound” [, e] o ovo freia na hora [, porque] alguém fala a língua dele [Então|, então] ele volta pulando [Depois|, e depois] guarda os dois pés [e] pega no sono.
      Jogar a mochila na frente do muro: $hero joga a mochila [Ela|, que] cai na frente do muro [, e] o ovo quica nela [Então|, então] volta pelo ar [e] pousa sem um arranhão [Depois guarda|antes de guardar] os dois pés.
      Brincar de estátua: $hero grita “estátua” [, e] o ovo fica parado [, porque] todo mundo conhece a brincadeira [Então|, então] é fácil pegar o fujão [Mas|, mas] $friend também está brincando [Ele|e] precisa ir no colo.
  - id: gap
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Eles já veem $nest [Mas|, mas] no meio há um $gap [Ele|que] é muito largo e fundo [Então|, então] $friend joga uma pedra [, e] alguém devolve com um bilhete.
      - O bilhete pede para não jogar pedras [Ele|e] também fala de uma ponte [Mas|, mas] a ponte está de férias [Ela|e] só volta na segunda [Isso|, o que] não ajuda <muito|absolutamente nada>.
      - “Eu podia pular”, <diz|garante> $friend [“Eu|, “porque eu] sou campeão de salto [Mas|, mas] comi demais [, e] hoje é terça [, e] eu nunca pulo às terças [É|, por ser] um costume de família.”
      - $hero procura pela beirada [e] acha uma corda comprida [Também|, e também] há um guarda-chuva <velho|esfarrapado> [, enquanto] o ovo dá batidinhas [Ele|, porque] está cada vez com mais pressa.
    choices:
      Atravessar pela corda: $hero joga a corda [Ela|, que] prende do outro lado [Então|, então] eles atravessam bem devagar [, enquanto] $friend fecha os olhos [Ele|e] continua gritando um tempão [Mas eles já chegaram|, mesmo depois de chegar].
      Voar com o guarda-chuva: $hero abre o guarda-chuva [, e] uma corrente levanta todos [Então|, então] eles passam como uma pena [, enquanto] $friend se pendura no cabo [Ele|e] diz que foi seu melhor salto.
      Pedir ajuda com outro bilhete: $hero escreve um bilhete gentil [e] solta o papel com cuidado [Então|, e então] aparece uma mão <enorme|gigantesca> [Ela|que] leva todos para o outro lado [e] dá tchau com um dedo.
  - id: farewell
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Falta pouco para chegar [Mas|, mas] $friend vai cada vez mais devagar [Primeiro|, e primeiro] amarra os sapatos [Só que|, só que] ele não usa sapatos [Depois|, e depois] senta no chão<| com um longo suspiro>.
      - “Tenho um segredo”, ele <diz|confessa> [“Eu|, “e a verdade é que eu] não sei nada sobre ovos [, porque] este é o meu primeiro [, e] já gosto muito dele [Por isso|, por isso] não quero dar tchau.”
      - $hero já sabia do começo [Mas|, mas] o resto é novidade [, e] o ovo também ouviu [Ele|, porque] rola até $friend [e] se encosta nele [, enquanto] diz “$sound” bem baixinho.
      - Uma lágrima cai no chão [Mas|, mas] $friend culpa a poeira [, e] a noite já vem chegando [Então|, então] eles não podem ficar ali [, e] $hero <quer|procura um jeito de> animar o amigo.
    choices:
      Nomear $friend tio do ovo: $hero diz que ele agora é tio [, e] tio sempre faz visita [Tio|e] também conta piada ruim [Então|, então] $friend levanta de um pulo [Ele|, porque] nasceu para esse trabalho.
      Deixar $friend levar o ovo: $hero entrega o ovo a ele [, e] $friend segue todo orgulhoso [, enquanto] dá muitos conselhos [Eles|que] estão todos errados [Mas|, mas] o ovo escuta tudo com <carinho|muita ternura>.
      Desenhar os três juntos: $hero desenha os três [e] dá o desenho de presente [Então|, então] $friend olha por muito tempo [Ele|e] acha o ovo igualzinho [Depois|, e depois] levanta bem mais <feliz|animado>.
  - id: nest
    sprite: $parent_sprite
    paragraphs:
      - Enfim eles chegam ao ninho [Ali|, onde] está o papai $parent [Ele|, que] $parent_look [Ele|e] usa óculos muito sujos [, e] não vê quase nada [Ele|, tanto que] choca um melão [Ele canta|, cantando] <baixinho|uma canção de ninar>.
      - “Fora daqui”, <grita|ruge> o papai [“Meu|, “porque meu] ovo está dormindo [, e] é um ovo <lindo|magnífico> [Só que|, só que] hoje está meio amarelo [e] <anda calado|não falou nada o dia todo>.”
      - value: courage
        text: A voz faz tudo tremer [, e] $friend se esconde [, enquanto] $hero sente as pernas moles [Mas|, mas] dá um passo à frente [, porque] o ovo precisa do papai.
      - after: start
        variants:
          - O papai sopra com força [, e] o ovo sai voando [Mas|, mas] ele está no gorro [O gorro|, que] se abre como um paraquedas [Assim|, e assim] ele desce sem se machucar.
          - O papai sopra com força [, e] voam pedras para todo lado [Mas|, mas] o ovo está na panela [Então|, então] $hero põe a tampa [, e] só se ouve plim, plim.
          - O papai enche o peito [Mas|, mas] sente o cheiro da meia [Ele|e] fica <tonto|completamente zonzo> [, de modo que] nem consegue gritar [, e] $hero chega mais perto.
      - Aí o ovo faz crec [Depois|, e depois] faz crac [, e] aparece uma rachadura<| comprida> [, porque] o bebê já quer sair [Mas|, mas] o papai só olha o melão [Então|, então] $hero precisa agir já.
    choices:
      Limpar os óculos do papai: $hero limpa os óculos dele [, e] o papai olha o melão [Depois|, e depois] olha o ovo [Ele|e] fica vermelho<| como um tomate> [Então|, então] abraça o ovo certo.
      Deixar o ovo chamar o papai: $hero levanta o ovo [, e] o ovo grita “$sound” [Então|, então] o papai fica quieto [Ele|, porque] conhece bem essa voz [, e] logo vem um abraço<| cheio de lágrimas>.
      Trocar o melão pelo ovo: $hero espera a hora certa [, enquanto] $friend distrai o papai [, e] a troca sai perfeita [Então|, então] o papai sente algo quentinho [Ele|e] diz que seu ovo melhorou.
    question:
      prompt: Como o papai recupera o ovo?
      options: [Ele enxerga com os óculos limpos, Ele reconhece a voz, O ovo fica no lugar do melão, O ovo chega pelo correio]
      explanations:
        - $hero limpa os óculos, e ele enfim vê o melão.
        - O ovo grita, e o papai conhece bem essa voz.
        - $hero faz a troca enquanto $friend distrai o papai.
  - id: ending
    sprite: $parent_sprite
    paragraphs:
      - value: teamwork
        text: A casca é muito dura [Então|, então] $hero monta uma equipe [, e] o papai segura o ovo [, enquanto] $friend dá batidinhas [Juntos|, até que juntos] eles abrem um buraquinho.
      - O ovo enfim se abre [, e] todos chegam perto [Aí|, e aí] sai um bebê $parent [Ele|que] $baby_action [Ele|e] olha <em volta|para todos maravilhado> [Depois|, e depois] diz “$sound” [, enquanto] $friend desmaia de alegria.
      - after: guard
        variants:
          - O papai adora o nome Pipoca [, porque] o bebê <vive pulando|não para de pular> [Ele|e] beija todo mundo [Beija até|, inclusive] uma pedra [, pois] ainda <está aprendendo|tem muito o que aprender>.
          - O papai adora o nome Capitão [, porque] o bebê já dá ordens [Primeiro|, e primeiro] pede $snack [Depois|, e depois] manda todos <dormir|para a cama> [, e] ninguém ousa reclamar.
          - O papai adora o nome Trovão [, porque] o bebê tem soluço [, e] dá para ouvir de longe [Então|, então] todos olham para cima [, e] alguns abrem o guarda-chuva.
      - after: nest
        variants:
          - Agora o papai enxerga tudo [Ele|e] acha o mundo <lindo|maravilhoso> [Então|, então] dá uma grande festa [, e] a sobremesa é melão [Mas|, mas] ele <não quer|prefere não provar nem um pedacinho>.
          - Desde então eles cantam juntos [, e] a dupla fica <famosa|famosíssima> [, porque] a letra é muito fácil [Ela|e] só diz “$sound” [, e] $hero <sempre aplaude|sempre tem lugar na primeira fila>.
          - O papai nunca nota a troca [Mas|, mas] sente saudade do melão [Então|, então] $hero o devolve [, e] o bebê ganha um irmão [Ele|que] é amarelo e muito calmo.
      - $hero volta para casa [, e] $friend vai junto [, enquanto] os dois bocejam [Mas|, mas] algo cai lá de cima [e] quica três vezes [Então|, então] $friend olha bem [Desta vez|, e desta vez] é mesmo uma pera.
inference_questions:
  - prompt: Por que o papai está sentado num melão?
    options: [Ele enxerga mal e acha que é o ovo, Ele está guardando o jantar, Foi um presente de $friend, Ele não tem cadeira]
    explanation: Os óculos dele estão muito sujos. Por isso ele diz que o ovo está meio amarelo.
  - prompt: Quanto $friend sabe sobre ovos?
    options: [Bem menos do que ele diz, Mais do que todo mundo, Tudo o que o papai ensinou, Tanto quanto um médico]
    explanation: Ele diz que sabe tudo, mas no começo acha que o ovo é uma pera.
