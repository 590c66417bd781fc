quoted_word: «{}»
word_separator: " y "
practice_paragraphs:
  - Todo equipo necesita una clave [, así que] $friend propone $words [, y] la repiten en voz baja [Después|, y después] se dan la mano.
  - $friend inventa una canción [La letra|que] solo dice $words [Pero|, pero] es muy <alegre|pegadiza> [, así que] $hero canta también [, y] el huevo lleva el ritmo.
  - $hero encuentra un papel [El papel|que] dice $words [Pero|, pero] nadie sabe por qué [, y] a $friend le gusta mucho [, así que] lo guarda para tener suerte.
  - Es hora de jugar un poco [, así que] $hero deletrea $words [, mientras] $friend revisa cada letra [, y] no falta ni una [, de modo que] lo celebran.
  - Les falta un grito de equipo [, así que] $hero grita $words [Es|, que es] un grito algo <raro|extraño> [Pero|, pero] funciona muy bien [, y] $friend lo repite.
  - Pasan junto a un cartel [El cartel|que] dice $words [, así que] $hero lo lee en voz alta [, mientras] $friend pone cara de sabio [, y] el huevo escucha.
  - $friend pide una adivinanza [, así que] $hero le da varias pistas [, y] él piensa un buen rato [Por fin|, hasta que por fin] lo sabe [, pues] la respuesta es $words.
  - En este lugar hay eco [, así que] $hero grita $words [Luego|, y luego] esperan un poco [, hasta que] el eco responde [Pero|, pero] tiene voz de pato.
  - $friend sabe un trabalenguas [Hay|en el que hay] que decir $words [, así que] $hero prueba muy rápido [Pero|, pero] la lengua se le enreda [, y] los dos se ríen.
  - Quieren marcar el camino [Pero|, pero] las flechas son aburridas [, así que] $hero escribe $words [, mientras] $friend añade una raya [La raya|que] le sale torcida.
  - $friend busca palabras mágicas [, así que] $hero prueba con $words [, y] esperan un momento [, aunque] no pasa nada de nada [Pero|, pero] se sienten mucho mejor.
  - Ha sido un gran día [, y] nadie quiere olvidarlo [, así que] $hero busca un lápiz [Luego|y] escribe $words [Es|, que es] un buen comienzo.
unknown_word_prompt: Esta palabra aún no está en mi pequeño diccionario. Dila en voz alta. ¿Qué crees que significa? ¡Pregunta a una persona mayor!
glossary:
  amable: Que trata bien a los demás.
  antiguo: Que existe desde hace mucho tiempo.
  aventura: Un viaje en el que pasan cosas emocionantes.
  brillar: Dar luz, como el sol o las estrellas.
  curioso: Que siempre quiere saber más.
  destello: Una luz que dura solo un momento.
  enorme: Que es muy, muy grande.
  explorar: Recorrer un lugar nuevo para conocerlo.
  farol: Una caja con una luz dentro.
  frágil: Que se rompe con facilidad.
  isla: Tierra con agua por todos lados.
  linterna: Una luz que puedes llevar en la mano.
  mariposa: Un insecto con grandes alas de colores.
  niño: Una persona que tiene pocos años.
  sombra: La forma oscura que aparece cuando algo tapa la luz.
  susurrar: Hablar en voz muy baja.
  susurro: Algo que se dice en voz muy baja.
  tesoro: Algo muy valioso, como el oro o las joyas.
  valentía: Lo que muestras cuando tienes miedo y aun así lo intentas.
  valiente: Que lo intenta aunque tenga miedo.
