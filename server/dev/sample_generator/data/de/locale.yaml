quoted_word: „{}“
word_separator: " und "
practice_paragraphs:
  - Jedes Team braucht ein Passwort [Also|, also] sagt $friend $words [, und] $hero spricht es nach [Dann|, dann] nicken beide [, denn] das ist ernst.
  - $friend erfindet ein Lied [Es|, und es] geht nur $words [Aber|, aber] es klingt <gut|erstaunlich gut> [Also|, also] singt $hero mit [, und] das Ei wippt dazu.
  - $hero findet einen Zettel [Darauf|, und darauf] steht $words [Aber|, aber] keiner weiß, warum [, und] $friend mag ihn [Also|, also] kommt er mit.
  - Sie wollen etwas spielen [Also|, also] schreibt $hero $words [, und] $friend prüft alles [Aber|, aber] kein Buchstabe fehlt [Da|, und da] klatschen beide.
  - Dem Team fehlt ein Ruf [Also|, also] ruft $hero $words [Das|, und das] klingt <komisch|ungewöhnlich> [Aber|, aber] es wirkt [, denn] $friend ruft gleich mit.
  - Am Weg steht ein Schild [Darauf|, und darauf] steht $words [, und] $hero liest es vor [Da|, und da] nickt $friend [Er|und] sieht sehr klug aus.
  - $friend will ein Rätsel [Also|, also] gibt $hero drei Tipps [, und] $friend denkt lange nach [Dann|, doch dann] hat er es [, denn] es ist $words.
  - Hier gibt es ein Echo [Also|, also] ruft $hero $words [Dann|, und dann] warten sie [, und] das Echo antwortet [Aber|, aber] es klingt wie eine Ente.
  - $friend kennt einen Zungenbrecher [Er|, und der] geht $words [, und] $hero sagt ihn schnell [Aber|, aber] die Zunge stolpert [Da|, und da] lachen beide.
  - Sie wollen den Weg markieren [Aber|, aber] Pfeile sind langweilig [Also|, also] schreibt $hero $words [, und] $friend malt einen Strich [Der|, doch der] wird schief.
  - $friend sucht einen Zauberspruch [Also|, also] probiert $hero $words [, und] beide warten [Aber|, aber] nichts passiert [Trotzdem|, und trotzdem] geht es ihnen besser.
  - Das war ein großer Tag [, und] keiner will ihn vergessen [Also|, also] holt $hero einen Stift [$hero|und] schreibt $words [Das|, denn das] ist ein guter Anfang.
unknown_word_prompt: Dieses Wort steht noch nicht in meinem kleinen Wörterbuch. Sag es laut. Was könnte es bedeuten? Frag einen Erwachsenen!
glossary:
  abenteuer: Eine Reise, auf der spannende Dinge passieren.
  entdecken: Etwas zum ersten Mal finden.
  flüstern: Ganz leise sprechen.
  geheimnis: Etwas, das nicht jeder wissen soll.
  glitzern: Mit vielen kleinen Lichtern leuchten.
  insel: Land, das ringsum von Wasser umgeben ist.
  laterne: Ein Licht in einer Hülle, das man tragen kann.
  mut: Das zeigst du, wenn du Angst hast und es trotzdem versuchst.
  mutig: So ist jemand, der etwas trotz seiner Angst versucht.
  neugierig: So ist jemand, der immer mehr wissen will.
  riesig: Sehr, sehr groß.
  schatten: Die dunkle Form, die entsteht, wenn etwas das Licht verdeckt.
  schatz: Etwas sehr Wertvolles, zum Beispiel Gold oder Schmuck.
  schimmer: Ein schwaches, sanftes Licht.
  schmetterling: Ein Insekt mit großen, bunten Flügeln.
  straße: Ein breiter Weg, auf dem Autos fahren.
  taschenlampe: Eine kleine Lampe, die man in der Hand hält.
  uralt: Sehr, sehr alt.
  wiese: Ein Stück Land voller Gras und Blumen.
  zerbrechlich: So ist etwas, das leicht kaputtgeht.
