// These are story text, so they follow the profile's language and not the interface language.
// No sentence agrees with the hero's gender. Index i belongs to BAND_MIN_LEXILES[i].
const BAND_MIN_LEXILES = [100, 250, 450, 650, 850, 1050, 1250]

const createEnglishSamples = ({ gray, recognized }) => [
  '{name} can see a big light.',
  '{name} took the lamp into the cave.',
  '{name} lifted the lantern and looked into the cave.',
  `{name} raised the lantern and peered down into the ${gray} cave.`,
  'Although the wind was rising, {name} held the lantern and crept into the cave.',
  `By the flickering light of the lantern, {name} ${recognized} the ancient symbols that were carved across the ceiling.`,
  `As the flickering lantern revealed a labyrinth of forgotten passages, {name} ${recognized} the intricate inscriptions that had bewildered explorers for generations.`
]

const SAMPLES_BY_LANGUAGE = {
  'en-US': createEnglishSamples({ gray: 'gray', recognized: 'recognized' }),
  'en-GB': createEnglishSamples({ gray: 'grey', recognized: 'recognised' }),
  es: [
    '{name} ve una luz muy grande.',
    '{name} entró en la cueva con una lámpara.',
    '{name} levantó el farol y miró dentro de la cueva.',
    '{name} alzó el farol y se asomó a la entrada de la cueva.',
    'Aunque el viento era muy fuerte, {name} sujetó el farol y avanzó por la caverna.',
    'A la luz temblorosa del farol, {name} reconoció los antiguos símbolos que alguien había tallado en el techo de piedra.',
    'Mientras el farol revelaba un laberinto de pasadizos olvidados, {name} reconoció las intrincadas inscripciones que habían desconcertado a los exploradores durante varias generaciones.'
  ],
  fr: [
    '{name} voit une belle lumière.',
    '{name} entre dans la grotte avec une lampe.',
    '{name} leva la lanterne et regarda dans la grotte.',
    '{name} souleva la lanterne et observa longtemps le fond de la grotte.',
    'Malgré le vent qui se levait, {name} serra la lanterne et se glissa dans la caverne.',
    'À la lueur vacillante de la lanterne, {name} reconnut les symboles anciens qui étaient gravés sur toute la voûte.',
    'Tandis que la lanterne dévoilait un labyrinthe de galeries oubliées, {name} reconnut les inscriptions énigmatiques qui avaient déconcerté les explorateurs pendant plusieurs générations.'
  ],
  de: [
    '{name} sieht ein kleines Licht.',
    '{name} geht mit einer Lampe in die Höhle.',
    '{name} hob die Laterne und sah in die Höhle.',
    '{name} hob die Laterne und schaute lange in die dunkle Höhle.',
    'Obwohl der Wind stärker wurde, hielt {name} die Laterne ruhig und schlich in die Höhle.',
    'Im flackernden Schein der Laterne erkannte {name} die uralten Zeichen, die jemand in die Decke geritzt hatte.',
    'Während die Laterne ein Labyrinth vergessener Gänge enthüllte, erkannte {name} die verschlungenen Inschriften, die den Forschern seit vielen Generationen Rätsel aufgegeben hatten.'
  ],
  pt: [
    '{name} vê uma luz bonita.',
    '{name} entrou na caverna com uma luz.',
    '{name} ergueu a lanterna e olhou para a caverna.',
    '{name} ergueu a lanterna e olhou com cuidado a entrada da caverna.',
    'Embora o vento fosse forte, {name} segurou a lanterna e avançou devagar pela caverna.',
    'À luz trêmula da lanterna, {name} reconheceu os símbolos antigos que alguém havia esculpido no teto de pedra.',
    'Enquanto a lanterna revelava um labirinto de passagens esquecidas, {name} reconheceu as inscrições enigmáticas que haviam intrigado os exploradores durante muitas gerações.'
  ]
}

const FALLBACK_HERO_NAME = 'Alex'

/** Returns a sentence about `heroName` in the story `language`, at about the difficulty of `lexile`. */
export const getLevelSample = ({ language, lexile, heroName }) => {
  const bandIndex = BAND_MIN_LEXILES.filter((minLexile) => minLexile <= lexile).length - 1
  return SAMPLES_BY_LANGUAGE[language][bandIndex].replace('{name}', () => heroName || FALLBACK_HERO_NAME)
}
