quoted_word: “{}”
word_separator: " e "
practice_paragraphs:
  - Toda equipe precisa de senha [Então|, então] $friend sugere $words [, e] $hero repete baixinho [Depois|, e depois] eles apertam as mãos [, porque] o assunto é sério.
  - $friend inventa uma música [Ela|que] só diz $words [Mas|, mas] gruda na cabeça [Então|, então] $hero canta junto [, enquanto] o ovo marca o ritmo.
  - $hero encontra um bilhete [Ele|que] diz $words [Mas|, mas] ninguém sabe por quê [, e] $friend acha lindo [Então|, então] guarda para dar sorte.
  - É hora de brincar um pouco [Então|, então] $hero soletra $words [, enquanto] $friend confere cada letra [, e] não falta nenhuma [Por isso|, por isso] eles comemoram.
  - Falta um grito de equipe [Então|, então] $hero grita $words [É|, que é] um grito meio <estranho|esquisito> [Mas|, mas] funciona muito bem [, e] $friend grita junto.
  - Eles passam por uma placa [Ela|que] diz $words [, e] $hero lê em voz alta [, enquanto] $friend faz cara de sábio [, e] o ovo presta atenção.
  - $friend pede uma adivinha [Então|, então] $hero dá três dicas [, e] $friend pensa bastante [No fim|, até que no fim] ele acerta [, pois] a resposta é $words.
  - Este lugar tem eco [Então|, então] $hero grita $words [Depois|, e depois] eles esperam um pouco [, até que] o eco responde [Mas|, mas] tem voz de pato.
  - $friend conhece um trava-língua [É|em que é] preciso dizer $words [, e] $hero tenta bem rápido [Mas|, mas] a língua dá um nó [, e] os dois caem na risada.
  - Eles querem marcar o caminho [Mas|, mas] setas são sem graça [Então|, então] $hero escreve $words [, enquanto] $friend faz um risco [O risco|que] sai todo torto.
  - $friend procura palavras mágicas [Então|, então] $hero tenta $words [, e] eles esperam um momento [Mas|, mas] nada acontece [Mesmo assim|, e mesmo assim] eles se sentem melhor.
  - Foi um grande dia [, e] ninguém quer esquecer [Então|, então] $hero pega um lápis [Depois|e] escreve $words [É|, o que é] um bom começo.
unknown_word_prompt: Esta palavra ainda não está no meu pequeno dicionário. Fale em voz alta. O que você acha que ela quer dizer? Pergunte a um adulto!
glossary:
  antigo: Que existe há muito tempo.
  aventura: Uma viagem em que acontecem coisas emocionantes.
  borboleta: Um inseto com grandes asas coloridas.
  brilhar: Dar luz, como o sol ou as estrelas.
  brilho: A luz que sai de alguma coisa.
  coragem: O que você mostra quando tem medo e tenta mesmo assim.
  corajoso: Que tenta mesmo quando tem medo.
  curioso: Que sempre quer saber mais.
  enorme: Que é muito, muito grande.
  explorar: Andar por um lugar novo para saber como ele é.
  frágil: Que quebra com facilidade.
  generoso: Que gosta de dar e de dividir.
  gentil: Que trata bem as outras pessoas.
  ilha: Terra com água por todos os lados.
  lampejo: Uma luz que dura só um instante.
  lanterna: Uma luz que você pode levar na mão.
  sombra: A forma escura que aparece quando algo tapa a luz.
  sussurrar: Falar em voz bem baixa.
  sussurro: Algo que se diz em voz bem baixa.
  tesouro: Algo de muito valor, como ouro ou joias.
