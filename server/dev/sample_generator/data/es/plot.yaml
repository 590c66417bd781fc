titles:
  - $hero y el huevo perdido
  - El huevo que decía «$sound»
  - ¿De quién es este huevo?
  - Un huevo lejos de casa
  - $hero, $friend y un huevo con prisa
premise:
  goal: Llevar un huevo perdido hasta $nest antes de que se abra.
  companion: $friend, un $friend_kind que cree saberlo todo sobre huevos.
  obstacle: El papá ve muy mal y está cuidando un melón.
opening:
  - Hoy $hero $start [, y] todo parece muy tranquilo [De pronto|, hasta que de pronto] algo cae de arriba [y] rebota tres veces [Luego|, y luego] aterriza en sus manos [Es|y resulta ser] un huevo <grande|descomunal>.
  - Un $friend_kind llega <corriendo|a toda velocidad> [Se|y se] presenta muy serio [.|diciendo] «Me llamo $friend [y] lo sé todo sobre huevos [, así que] puedes creerme [Eso|si te digo que eso] es una pera».
scenes:
  - id: start
    sprite: $friend_sprite
    paragraphs:
      - La pera dice «$sound» [, así que] $friend cambia de idea [, y] entonces ven una etiqueta [Tiene un mensaje. «Nazco|con el mensaje «Nazco] esta noche [, y] mi casa es $nest».
      - value: curiosity
        text: $hero quiere saber más [, así que] mira el huevo de cerca [y] le hace muchas preguntas [Luego|, y luego] pega la oreja [, hasta que] oye un corazón <pequeño|diminuto>.
      - El viaje es muy largo [, y] un huevo no puede ir solo [, porque] no sabe leer mapas [, así que] $hero decide llevarlo [, mientras] $friend se nombra jefe del <viaje|recorrido>.
      - Pero el huevo resbala mucho [, y] ya casi se ha caído [, así que] necesita un buen asiento [, y] $friend vacía su mochila [Dentro|, en la que] hay tres cosas <útiles|bastante útiles>.
    choices:
      Llevar el huevo en un gorro: $hero mete el huevo en el gorro [, y] el huevo suspira de gusto [, porque] la lana es muy suave [, así que] se ponen en marcha [Pero|, aunque] $friend tiene frío en la cabeza.
      Llevar el huevo en una olla: $hero mete el huevo en la olla [, y] el huevo tiembla un poco [, así que] le prometen no cocinarlo [Luego|, y luego] se ponen en marcha [, mientras] $friend esconde la sal.
      Llevar el huevo en un calcetín: $hero mete el huevo en el calcetín [, y] el huevo tose un poco [, porque] ese calcetín huele a queso [Pero|, pero] se ponen en marcha [, mientras] $friend mira hacia otro lado.
    question:
      prompt: ¿Dónde lleva $hero el huevo?
      options: [En un gorro, En una olla, En un calcetín, En una cesta]
      explanations:
        - $hero elige el gorro, y al huevo le gusta la lana.
        - $hero elige la olla, y $friend esconde la sal.
        - $hero elige el calcetín que huele a queso.
  - id: racer
    sprite: $racer_sprite
    is_optional: true
    paragraphs:
      - $scenery [De pronto|, cuando de pronto] aparece un $racer [Va|que va] más rápido que nadie [y] frena con mucho ruido [, de modo que] $friend da tres vueltas.
      - —Yo puedo llevar a todos —dice el $racer— [Pero|, pero] tengo un pequeño problema [, y es que] no sé ir despacio [, porque] nadie me ha enseñado [, y] mi último pasajero sigue mareado.
      - A $friend le parece bien [, porque] ya está muy cansado [Pero|, pero] $hero mira el huevo [y] piensa en las curvas [, pues] nadie quiere llegar con una tortilla.
      - El $racer no puede estar quieto [, y] ya cuenta hasta tres [, mientras] el huevo dice «$sound» muy bajito [, así que] hace falta una idea [, y] hace falta ya.
    choices:
      Ponerle un vaso de agua encima: $hero le pone un vaso encima [, y] el vaso está lleno de agua [, así que] el $racer va con cuidado [, y] no pierde ni una gota [Pero|, pero] al final $friend se la bebe.
      Cantarle una canción muy lenta: $hero canta una canción muy lenta [, y] el $racer sigue el ritmo [, así que] por fin ve el paisaje [y] le parece <bonito|maravilloso> [Luego|, y luego] los deja muy lejos de allí.
      Pedirle que vaya hacia atrás: $hero le pide ir hacia atrás [, y] así va mucho más lento [, de modo que] el viaje es muy suave [Pero|, aunque] $friend se hace un lío [y] saluda a todos diciendo adiós.
  - id: cold
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Más tarde llega un frío <fuerte|espantoso> [, y] el huevo se pone azul [Luego|, y luego] empieza a temblar [y] suena como una maraca [, así que] tienen que parar un rato.
      - —Eso es normal —dice $friend— [, porque] los huevos cambian de color [Primero|, y primero] se ponen azules [Después|, pero después] les salen flores [Lo sé por|, según] un libro [Casi|que casi] leí una vez.
      - El huevo estornuda con fuerza [y] $clue [, así que] $friend se queda callado [, porque] eso no venía en el libro [Entonces|, y entonces] $hero toca la cáscara [Está|, que está] fría como el hielo.
      - No tienen ninguna manta [, y] por allí no hay casas [Pero|, pero] el huevo necesita calor [y] lo necesita muy pronto [, así que] $hero se frota las manos [y] mira a su alrededor.
    choices:
      Sentar a $friend sobre el huevo: $hero sienta a $friend encima [, y] él protesta un poco [Pero|, pero] pronto le gusta el trabajo [y] hasta dice «clo, clo» [, mientras] el huevo entra en calor [y] deja de temblar.
      Bailar con el huevo en brazos: $hero baila con el huevo [, mientras] $friend hace la música [, y] los dos dan vueltas y más vueltas [, hasta que] todos tienen calor [, y] el huevo pide otra canción con dos golpecitos.
      Contarle un cuento de verano: $hero le cuenta un cuento [Trata|que trata] de un día de sol [y] lo cuenta muy bien [, así que] el huevo empieza a sudar [, mientras] $friend busca un poco de sombra.
  - id: guard
    sprite: $guard_sprite
    paragraphs:
      - Llegan a una puerta <grande|gigantesca> [Allí|, donde] vigila un $guard [Tiene|que tiene] una lista muy larga [y] los mira de arriba abajo [Luego|, y luego] señala el huevo con su lápiz.
      - value: honesty
        text: $friend dice que es una pelota [Pero|, pero] $hero no quiere mentir [, así que] cuenta toda la verdad [, y] el $guard da las gracias [, porque] <casi nadie lo hace|poquísimos viajeros son tan sinceros>.
      - —Aquí nadie pasa sin nombre —<dice|anuncia solemnemente> el $guard— [, porque] tengo que apuntarlos todos [, y] las reglas son las reglas [Ayer|, tanto que ayer] paré a una mosca [La pobre|que] todavía está esperando<| su turno pacientemente>.
      - El huevo dice «$sound» [Pero|, pero] eso no vale como nombre [, y] $friend propone llamarlo $friend Segundo [Entonces|, pero entonces] el huevo se da la vuelta [, y] queda <muy claro que no|clarísimo que la idea le horroriza>.
      - El $guard mira su reloj [, porque] la puerta cierra muy pronto [, y] la mosca suspira <en su silla|aburridísima en su diminuta silla> [, así que] $hero piensa con cuidado [, pues] un nombre es para siempre.
    choices:
      Llamar al huevo Bombón: $hero elige el nombre Bombón [, y] el huevo se pone rosa [, así que] el $guard lo apunta [Luego|, y luego] abre la puerta <grande|de par en par> [, y] la mosca se cuela detrás.
      Llamar al huevo Capitán: $hero elige el nombre Capitán [, y] el huevo se pone muy derecho [, así que] el $guard lo saluda [Luego|, y luego] abre la puerta <grande|de par en par> [, y] la mosca se cuela detrás.
      Llamar al huevo Trueno: $hero elige el nombre Trueno [, y] el huevo hace un ruido <fuerte|tremendo> [, así que] al $guard se le cae la lista [y] abre la puerta enseguida [, mientras] la mosca se cuela detrás.
    question:
      prompt: ¿Qué nombre le pone $hero al huevo?
      options: [Bombón, Capitán, Trueno, Pera]
      explanations:
        - Al oír el nombre Bombón, el huevo se pone rosa.
        - Al oír el nombre Capitán, el huevo se pone muy derecho.
        - Al oír el nombre Trueno, el huevo hace mucho ruido.
  - id: object
    sprite: $object_sprite
    is_optional: true
    paragraphs:
      - El camino se divide en dos [, y] $friend señala los dos lados [, porque] así nunca se equivoca [Entonces|, pero entonces] alguien tose en el suelo [Es|, y resulta ser] $object que habla.
      - —Adiós, qué mal día hace —dice la voz— [, y] no me alegra nada esta visita [, porque] no me gusta ayudar [, y] no conozco el camino [, así que] nada de preguntas.
      - Pero lo dice con mucha alegría [y] hasta da unos saltitos [, así que] $friend se rasca la cabeza [, mientras] la voz le dice que es alto [Pero|, aunque] él es más bien bajito.
      - Después la voz grita «izquierda» [, y] $friend ya va hacia allí [Pero|, pero] $hero lo detiene a tiempo [, porque] aquí pasa algo <raro|sospechoso> [, y] por ese lado huele muy mal.
    choices:
      Hacer justo lo contrario: $hero va hacia la derecha [, porque] la voz habla al revés [, y] el camino es el bueno [, así que] la voz grita «muy mal» [y] se queda muy contenta.
      Preguntar cuánto es uno más uno: $hero pregunta cuánto es uno más uno [, y] la voz dice «dos no» [, así que] todo queda claro [, porque] habla siempre al revés [, y] ellos toman el camino de la derecha.
      Dejar que elija el huevo: $hero deja el huevo en el suelo [, y] el huevo rueda a la derecha [, mientras] la voz grita «qué error» [Pero|, pero] ella habla siempre al revés [, así que] van por buen camino.
  - id: sleeper
    sprite: $sleeper_sprite
    is_optional: true
    paragraphs:
      - Poco después oyen un trueno [Pero|, pero] no es ninguna tormenta [Es|, sino] un $sleeper dormido [Está|que está] en medio del camino [y] ronca con muchas ganas [, de modo que] todo tiembla.
      - Con el temblor salta el huevo [y] vuela por el aire [Luego|, y luego] cae sobre el dormilón [Allí|, donde] sube con cada ronquido [y] baja otra vez [, mientras] dice «$sound» muy feliz.
      - —No hay que despertarlo —<dice|susurra> $friend— [, porque] se levanta de un salto [, y] el huevo saldría volando [, así que] hay que guardar silencio [y] en eso soy el mejor.
      - Entonces $friend pisa una bocina [, y] los dos se quedan helados [Pero|, pero] el $sleeper solo se mueve un poco [y] pide $snack en sueños [, mientras] el huevo rueda hacia el borde.
    choices:
      Subir de puntillas: $hero sube de puntillas [, y] solo se mueve con los ronquidos [, hasta que] alcanza el huevo [Luego|, y luego] baja por el otro lado [, mientras] el $sleeper sueña con hormigas.
      Esperar abajo con los brazos abiertos: $hero abre bien los brazos [y] espera un gran ronquido [Por fin|, hasta que por fin] llega uno enorme [, y] el huevo sale volando [Pero|, pero] cae justo en su sitio.
      Hablarle al dormilón en sueños: $hero le habla muy bajito [y] le pide el huevo por favor [, así que] el $sleeper lo devuelve [Luego|, y luego] se aparta con mucha educación [, y] todo lo hace sin despertarse.
  - id: collector
    sprite: $collector_sprite
    paragraphs:
      - Paran a <comer|merendar> $snack [Entonces|, y entonces] pasa un $collector [Colecciona|que colecciona] cosas redondas [y] se lleva el huevo <sin preguntar|tranquilamente> [, así que] <corren tras él|lo persiguen> hasta su casa.
      - Dentro hay mil cosas redondas [, y] todas parecen <iguales|idénticas> [, porque] las ha pintado de blanco [Hay|, de modo que hay] bolas <por todas partes|amontonadas por doquier> [, y] $friend abraza una cebolla [y] la llama «mi pequeño».
      - value: perseverance
        text: $hero mira una bola [Pero|, pero] no es el huevo [, y] la siguiente tampoco [Pero|, aunque] $hero no se rinde [y] revisa <cien bolas más|pacientemente otras cien>.
      - —Lo siento mucho —<dice|tartamudea> el $collector— [, porque] yo solo <quería|anhelaba> compañía [, y] las bolas nunca se van [Bueno,|, aunque] a veces ruedan [, y] ahora no sé cuál es.
      - value: kindness
        text: El $collector parece <muy solo|tristísimo> [, así que] $hero no se enoja [y] le da media merienda [Luego|, y luego] lo invita a jugar mañana [, y] él sonríe<| agradecido>.
      - Ya <se hace tarde|empieza a oscurecer> [, y] al huevo le queda poco tiempo [, así que] $hero pide silencio [y] <mira la gran|contempla aquella gigantesca> montaña blanca [, mientras] $friend <llora|solloza> por la cebolla.
    choices:
      Llamar al huevo por su nombre: $hero llama al huevo por su nombre [, y] alguien contesta «$sound» [La voz|con una voz que] sale de un zapato [, y] allí está el huevo [, así que] lo sacan con cuidado [y] siguen su viaje.
      Hacer cosquillas a todas las bolas: $hero hace cosquillas a las bolas [, y] casi todas se quedan serias [Pero|, pero] una se ríe en la bañera [, y] allí está el huevo [, así que] lo secan bien [y] siguen su viaje.
      Buscar la bola más calentita: $hero toca las bolas con la mejilla [, y] casi todas están frías [Pero|, pero] hay una tibia en la cama [, y] allí está el huevo [, así que] lo despiertan [y] siguen su viaje.
    question:
      prompt: ¿Dónde aparece el huevo en casa del $collector?
      options: [En un zapato, En la bañera, En la cama, En el horno]
      explanations:
        - $hero lo llama, y la voz sale de un zapato.
        - $hero hace cosquillas, y el huevo se ríe en la bañera.
        - La única bola tibia está en la cama.
  - id: legs
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - De repente se oye un crac [, y] del huevo sale un pie [Luego|, y luego] sale otro más [, así que] el huevo se levanta [y] prueba sus pies nuevos [Después|, y después] sale <corriendo|disparado como un cohete>.
      - —Tranquilidad —grita $friend— [, porque] los huevos no corren [, y] eso lo sabe todo el mundo [, así que] esto no está pasando [Pero|, pero] hay que correr más [, porque] se nos escapa.
      - El huevo no ve nada [, pues] todavía tiene los ojos dentro [, así que] corre <haciendo eses|en zigzag sin ningún rumbo> [y] pasa por encima de $friend [Luego|, y luego] vuelve para pisarlo otra vez.
      - Ahora va hacia un muro [El muro|que] parece muy <duro|resistente> [, así que] $hero corre detrás [Pero|, pero] el huevo es más rápido [, y] solo quedan diez pasos [, así que] hay que hacer algo.
    choices:
      Gritar «$sound» muy fuerte: $hero grita «$sound» [, y] el huevo frena en seco [, porque] alguien habla su idioma [, así que] vuelve dando saltitos [Luego|, y luego] guarda los dos pies [y] se queda dormido.
      Lanzar la mochila delante del muro: $hero lanza la mochila [La mochila|, que] cae delante del muro [, y] el huevo rebota en ella [, así que] vuelve por el aire [y] aterriza sin un rasguño [Luego|, y luego] guarda los dos pies.
      Jugar a las estatuas: $hero grita «estatua» [, y] el huevo se queda quieto [, porque] todos conocen ese juego [, así que] lo recogen con cuidado [Pero|, pero] $friend también está jugando [, y] hay que llevarlo en brazos.
  - id: gap
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Ya pueden ver $nest [Pero|, pero] en medio hay un $gap [Es|que es] muy ancho y muy hondo [, así que] $friend tira una piedra [, y] alguien se la devuelve [Viene|junto] con una nota.
      - La nota pide no tirar piedras [, y] también habla de un puente [Pero|, pero] el puente está de vacaciones [, y] no vuelve hasta el lunes [, así que] no sirve de mucho.
      - —Yo podría saltarlo —dice $friend— [, porque] soy campeón de salto [Pero|, pero] hoy he comido mucho [, y] además es martes [, y] los martes nunca salto [Es|, por ser] una vieja costumbre familiar.
      - $hero busca por la orilla [y] encuentra una cuerda larga [También|, y también] hay un paraguas viejo [, mientras] el huevo da golpecitos [, porque] cada vez tiene más prisa por llegar.
    choices:
      Cruzar con la cuerda: $hero lanza la cuerda [, y] la engancha al otro lado [, así que] cruzan muy despacio [, mientras] $friend cierra los ojos [y] sigue gritando un buen rato [Pero|, aunque] ya han llegado.
      Volar con el paraguas: $hero abre el paraguas [, y] una corriente los levanta [, así que] cruzan como una pluma [, mientras] el huevo dice «$sound» [, y] $friend cuelga del mango [y] lo llama su mejor salto.
      Pedir ayuda con otra nota: $hero escribe una nota amable [, y] la deja caer con cuidado [Entonces|, y entonces] sale una mano enorme [La mano|que] los pasa al otro lado [y] les dice adiós con un dedo.
  - id: farewell
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Falta muy poco para llegar [Pero|, pero] $friend va cada vez más lento [Primero|, y primero] se ata los zapatos [Pero|, aunque] no lleva zapatos [Después|, y después] se sienta en el suelo<| con un suspiro larguísimo>.
      - —Tengo que decir algo —<dice|murmura>— [, y es que] no sé nada de huevos [Este|, porque este] es el primero que veo [, y] ya lo quiero mucho [, así que] no quiero decirle adiós.
      - $hero ya sabía lo primero [Pero|, pero] lo segundo es nuevo [, y] el huevo también lo ha oído [, porque] rueda hasta $friend [y] se apoya en él [, mientras] dice «$sound» muy bajito.
      - A $friend se le cae una lágrima [Pero|, aunque] él <culpa al polvo|le echa la culpa al polvo> [, y] ya se hace de noche [, así que] no pueden quedarse allí [y] <hace falta|urge encontrar> algo para animarlo.
    choices:
      Nombrar a $friend tío del huevo: $hero lo nombra tío del huevo [, y] los tíos van de visita [También|, y también] cuentan chistes malos [, así que] $friend se levanta de un salto [, porque] ha nacido para ese trabajo.
      Dejar que $friend lleve el huevo: $hero le deja llevar el huevo [, y] $friend avanza muy orgulloso [, mientras] le da muchos consejos [Todos|que] están equivocados [Pero|, pero] el huevo los escucha con cariño [, y] así llegan arriba.
      Dibujar a los tres juntos: $hero dibuja a los tres [y] le regala el dibujo [, así que] $friend lo mira mucho rato [y] dice que el huevo sale igualito [Luego|, y luego] se levanta más contento.
  - id: nest
    sprite: $parent_sprite
    paragraphs:
      - Por fin llegan al nido [Allí|, donde] espera papá $parent [, que] $parent_look [y] lleva unos lentes muy sucios [Está|, y está] sentado sobre un melón [y] le canta una canción de cuna.
      - —Fuera de aquí —<grita|ruge> el papá— [, porque] mi huevo está durmiendo [, y] es un huevo precioso [Pero|, aunque] hoy está un poco verde [, y] no me ha dicho nada en todo el día.
      - value: courage
        text: Su voz hace temblar todo [, y] $friend se esconde [, mientras] a $hero le tiemblan las rodillas [Pero|, pero] da un paso adelante [, porque] el huevo necesita a su papá.
      - after: start
        variants:
          - El papá sopla muy fuerte [, y] el huevo sale volando [Pero|, pero] va dentro del gorro [, y] el gorro se abre como un paracaídas [, así que] baja sin hacerse daño.
          - El papá sopla muy fuerte [y] vuelan piedras por todas partes [Pero|, pero] el huevo va en la olla [, así que] $hero le pone la tapa [, y] solo se oye clin, clin.
          - El papá sopla muy fuerte [Pero|, pero] entonces huele el calcetín [y] se queda sin aire [, así que] tiene que sentarse un momento [, mientras] $hero se acerca un poco más.
      - Entonces el huevo hace crac [, y] aparece una grieta <larga|larguísima> [, porque] el bebé ya quiere salir [Pero|, pero] su papá solo mira el melón [, así que] $hero tiene que actuar ya.
    choices:
      Limpiarle los lentes al papá: $hero le limpia los lentes [, y] el papá mira el melón [Luego|, y luego] mira el huevo [y] se pone rojo como un tomate [, así que] abraza a su huevo de verdad.
      Dejar que el huevo lo llame: $hero levanta el huevo [, y] el huevo grita «$sound» [, así que] el papá se queda quieto [, porque] conoce muy bien esa voz [y] corre a abrazarlo entre lágrimas.
      Cambiar el melón por el huevo: $hero espera el mejor momento [, mientras] $friend distrae al papá [, y] el cambio sale perfecto [, así que] el papá nota algo tibio [y] dice que su huevo ya está mejor.
    question:
      prompt: ¿Cómo recupera el papá su huevo?
      options: [Con los lentes limpios lo ve, Lo reconoce por la voz, Se lo cambian por el melón, Lo recibe por correo]
      explanations:
        - $hero le limpia los lentes, y por fin ve el melón.
        - El huevo grita, y el papá conoce muy bien esa voz.
        - $hero hace el cambio mientras $friend distrae al papá.
  - id: ending
    sprite: $parent_sprite
    paragraphs:
      - value: teamwork
        text: La cáscara es muy dura [, así que] $hero forma un equipo [, y] el papá sujeta el huevo [, mientras] $friend da golpecitos [, y] entre todos abren una puertita.
      - El huevo se abre por fin [y] sale un bebé $parent [, que] $baby_action [y] mira a todos con sorpresa [Luego|, y luego] dice «$sound» [, y] $friend se desmaya de alegría.
      - after: guard
        variants:
          - Al papá le gusta el nombre Bombón [, porque] el bebé es muy dulce [y] da besos a todo el mundo [También|, y también] besa una piedra [, pues] todavía está aprendiendo.
          - Al papá le gusta el nombre Capitán [, porque] el bebé ya da órdenes [Primero|, y primero] pide $snack [Después|, y después] manda a todos a dormir [, y] nadie se atreve a protestar.
          - Al papá le gusta el nombre Trueno [, porque] el bebé tiene hipo [y] se oye desde muy lejos [, así que] todos miran hacia arriba [, y] algunos sacan el paraguas.
      - after: nest
        variants:
          - Ahora el papá lo ve todo [, y] el mundo le parece <bonito|asombroso> [, así que] organiza una gran fiesta [, y] de postre hay melón [Pero|, pero] él no quiere probarlo.
          - Desde ese día cantan juntos [y] forman un coro <famoso|famosísimo> [La letra|cuya letra] es muy fácil [, porque] solo dice «$sound» [, mientras] $hero tiene siempre un sitio en primera fila.
          - El papá nunca nota el cambio [Pero|, pero] extraña un poco al melón [, así que] $hero se lo devuelve [, y] ahora el bebé tiene un hermano [Es|que es] verde y muy tranquilo.
      - $hero vuelve a casa con $friend [, y] los dos bostezan sin parar [Entonces|, pero entonces] algo cae de arriba [y] rebota tres veces [, así que] $friend lo mira bien [Esta vez|, y esta vez] sí es una pera.
inference_questions:
  - prompt: ¿Por qué cuida el papá un melón?
    options: [Ve mal y cree que es su huevo, Quiere comerlo en la cena, Es un regalo de $friend, No le gustan los huevos]
    explanation: Lleva los lentes muy sucios. Por eso dice que su huevo está un poco verde.
  - prompt: ¿Cuánto sabe $friend sobre huevos?
    options: [Mucho menos de lo que dice, Más que nadie en el mundo, Todo lo que le enseñó el papá, Tanto como un médico]
    explanation: Dice que lo sabe todo, pero al principio confunde el huevo con una pera.
