titles:
  - $hero und das verlorene Ei
  - Das Ei, das „$sound“ sagte
  - Wem gehört dieses Ei?
  - Ein Ei will nach Hause
  - $hero, $friend und das eilige Ei
premise:
  goal: Ein verlorenes Ei ins Nest bringen, bevor das Baby schlüpft.
  companion: $friend, ein $friend_kind, der angeblich alles über Eier weiß.
  obstacle: Der Papa sieht schlecht und brütet auf einer Melone.
opening:
  - Heute $start [, und] alles ist <still|vollkommen friedlich> [Da|, doch da] fällt etwas von oben [Es|, und es] hüpft dreimal [Dann landet es|und landet dann] bei $hero [Es|, und es] ist ein <großes|gewaltiges> Ei.
  - Ein $friend_kind kommt <dazu|angesaust> [Er|und] macht sich wichtig [. „Ich|mit den Worten „Ich] heiße $friend [, und] ich weiß alles über Eier [Also|, also] glaub mir ruhig [Das|, das] ist eine Birne.“
scenes:
  - id: start
    sprite: $friend_sprite
    paragraphs:
      - Die Birne sagt „$sound“ [Da|, und da] ändert $friend seine Meinung [Dann|, und dann] sehen sie einen Zettel [„Ich|mit den Worten „Ich] schlüpfe heute Abend [, und] mein Zuhause ist $nest.“
      - value: curiosity
        text: $hero will mehr wissen [$hero|und] stellt dem Ei <viele|unzählige> Fragen [Dann|, dann] horcht $hero daran [, und] innen klopft etwas [Das|, und das] ist ein <kleines|winziges> Herz.
      - Der Weg ist weit [, und] das Ei schafft ihn nicht allein [, denn] Eier lesen keine Karten [Also|, also] wird $hero es nach Hause tragen [, und] $friend macht sich zum <Chef|Leiter der Expedition>.
      - Aber das Ei ist glatt [Es|und] fällt fast herunter [Es braucht also|, also braucht es] einen guten Platz [, und] $friend leert seine Tasche [Darin|, denn darin] sind zum Glück drei <gute|halbwegs brauchbare> Dinge.
    choices:
      Das Ei in einer Mütze tragen: $hero legt das Ei in die Mütze [, und] das Ei seufzt <froh|zufrieden> [, denn] die Wolle ist weich [Dann|, und dann] geht es los [Nur|, nur] $friend friert jetzt am Kopf.
      Das Ei in einem Topf tragen: $hero legt das Ei in den Topf [, und] das Ei zittert <etwas|besorgt> [Aber|, aber] keiner will es kochen [Dann|, dann] geht es los [, und] $friend versteckt schnell das Salz.
      Das Ei in einer Socke tragen: $hero legt das Ei in die Socke [, und] das Ei hustet <etwas|vorwurfsvoll> [, denn] sie riecht nach Käse [Dann|, dann] geht es los [, und] $friend schaut lieber weg.
    question:
      prompt: Worin trägt $hero das Ei?
      options: [In einer Mütze, In einem Topf, In einer Socke, In einem Korb]
      explanations:
        - $hero nimmt die Mütze, und das Ei mag die Wolle.
        - $hero nimmt den Topf, und $friend versteckt das Salz.
        - $hero nimmt die Socke, die nach Käse riecht.
  - id: racer
    sprite: $racer_sprite
    is_optional: true
    paragraphs:
      - $scenery [Da|, doch da] kommt ein $racer [Er ist schneller als alle|, der schneller ist als alle] [, und] er bremst <sehr laut|mit lautem Quietschen> [$friend dreht sich dreimal|, sodass $friend sich dreimal dreht].
      - „Ich nehme euch mit“, sagt der $racer [„Aber|, „aber] ich habe ein Problem [, denn] ich kann nur schnell [Mehr|, mehr] habe ich nie gelernt [, und] mein letzter Gast ist noch grün.“
      - $friend findet das <gut|ausgezeichnet> [Er ist schon müde|, weil er schon müde ist] [Aber|, aber] $hero schaut auf das Ei [, denn] der Weg hat viele Kurven [, und] keiner will mit Rührei ankommen.
      - Der $racer will <los|unbedingt starten> [Er|und] zählt schon bis drei [, und] das Ei sagt leise „$sound“ [Also|, also] muss eine Idee her [Und das|, und das] muss sehr schnell gehen.
    choices:
      Ihm ein Glas Wasser mitgeben: $hero gibt ihm ein Glas [Es ist voll Wasser|, das randvoll mit Wasser ist] [Also|, also] passt der $racer gut auf [Er|und] verliert keinen Tropfen [Aber|, aber] am Ziel trinkt $friend alles aus.
      Ihm ein langsames Lied vorsingen: $hero singt ein langsames Lied [, und] der $racer folgt dem Takt [So|, und so] sieht er endlich die Gegend [Er|und] findet sie <schön|wunderschön> [, und] sie kommen ein gutes Stück weiter.
      Mit ihm rückwärts reisen: $hero bittet um den Rückwärtsgang [Das|, und das] geht viel langsamer [Also|, also] wird die Reise <sanft|angenehm sanft> [Nur|, nur] $friend kommt durcheinander [Er|und] sagt am Ziel zu allen Tschüss.
  - id: cold
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Später wird es <kalt|bitterkalt> [, und] das Ei wird ganz blau [Dann|, dann] fängt es an zu zittern [Es|und] klingt wie eine Rassel [Also|, also] machen sie erst einmal Pause.
      - „Das ist normal“, <sagt|behauptet> $friend [„Eier|, „denn Eier] wechseln die Farbe [Erst|, erst] werden sie blau [Dann|, und dann] wachsen ihnen Blumen [Das|, das] steht in einem Buch [Ich habe es fast gelesen|, das ich fast gelesen habe].“
      - Das Ei niest <laut|gewaltig> [, und] $clue [Da|, und da] wird $friend still [, denn] das stand nicht im Buch [, und] $hero fühlt die Schale [Sie ist kalt wie Eis|, die kalt wie Eis ist].
      - Sie haben keine Decke [, und] hier wohnt auch niemand [Aber|, aber] das Ei braucht Wärme [, und] es kann nicht warten [Also|, also] reibt $hero sich die Hände [$hero|und] denkt <nach|angestrengt nach>.
    choices:
      $friend auf das Ei setzen: $hero setzt $friend auf das Ei [, und] er <meckert|protestiert> zuerst [Aber|, aber] bald mag er die Arbeit [Er|und] gackert sogar leise [, und] das Ei wird wieder warm.
      Mit dem Ei im Arm tanzen: $hero tanzt mit dem Ei [, und] $friend macht die Musik [So|, und so] drehen sie viele Runden [Bald ist allen warm|, bis allen warm ist] [, und] das Ei will noch ein Lied.
      Dem Ei vom Sommer erzählen: $hero erzählt vom Sommer [, und] die Geschichte ist sehr gut [, denn] sie ist voller Sonne [Bald|, und bald] schwitzt das Ei [, und] $friend sucht sich etwas Schatten.
  - id: guard
    sprite: $guard_sprite
    paragraphs:
      - Sie kommen an ein <Tor|mächtiges Tor> [Dort|, und dort] wacht ein $guard [Er hat eine lange Liste|, der eine lange Liste hat] [, und] er <schaut sie streng an|mustert sie misstrauisch von oben bis unten> [Dann|, dann] zeigt er auf das Ei.
      - value: honesty
        text: $friend nennt es einen Ball [Aber|, aber] $hero will nicht lügen [$hero|und] erzählt die ganze Wahrheit [Da|, und da] bedankt sich der $guard [, denn] das erlebt er <selten|ausgesprochen selten>.
      - „Halt“, <sagt|brummt> der $guard [„Hier|, „hier] braucht jeder einen Namen [, denn] ich schreibe alle auf [, und] Regel ist Regel [Gestern|, und gestern] kam eine Fliege [Sie wartet immer noch|, die immer noch wartet].“
      - Das Ei sagt „$sound“ [Aber|, aber] das ist kein Name [Also|, also] schlägt $friend „$friend Zwei“ vor [Da|, doch da] dreht das Ei sich <weg|beleidigt weg> [Das heißt wohl Nein|, was wohl Nein heißt].
      - Der $guard schaut auf die Uhr [, denn] er hat Hunger [, und] das Tor schließt bald [, und] die Fliege seufzt <leise|gelangweilt auf ihrem winzigen Stuhl> [Aber|, aber] $hero denkt gut nach [, denn] ein Name bleibt für immer.
    choices:
      Das Ei Krümel nennen: $hero nennt das Ei Krümel [, und] es wird ganz rosa [Also|, also] schreibt der $guard das <auf|sorgfältig auf> [Dann|, dann] öffnet er das Tor [, und] die Fliege huscht mit durch.
      Das Ei Kapitän nennen: $hero nennt das Ei Kapitän [, und] es steht ganz gerade [Da|, und da] grüßt der $guard <höflich|ehrfürchtig> [Dann|, dann] öffnet er das Tor [, und] die Fliege huscht mit durch.
      Das Ei Donner nennen: $hero nennt das Ei Donner [, und] es macht <viel|fürchterlichen> Lärm [Da|, und da] verliert der $guard seine Liste [Er|und] öffnet schnell das Tor [, und] die Fliege huscht mit durch.
    question:
      prompt: Welchen Namen bekommt das Ei?
      options: [Krümel, Kapitän, Donner, Birne]
      explanations:
        - Beim Namen Krümel wird das Ei ganz rosa.
        - Beim Namen Kapitän steht das Ei ganz gerade.
        - Beim Namen Donner macht das Ei viel Lärm.
  - id: object
    sprite: $object_sprite
    is_optional: true
    paragraphs:
      - Der Weg teilt sich [, und] $friend zeigt in beide Richtungen [So|, denn so] irrt er sich nie [Da|, doch da] hustet jemand am Boden [Es|, und es] ist $object mit <hoher|piepsiger> Stimme.
      - „Auf Wiedersehen“, sagt die Stimme [„Das|, „das] ist ein <schlechter|scheußlicher> Tag [, denn] ich mag keinen Besuch [, und] ich helfe nicht gern [, und] den Weg kenne ich nicht [Also|, also] fragt mich nichts.“
      - Dabei klingt sie sehr <froh|vergnügt> [Sie|und] kichert sogar [Da|, und da] kratzt $friend sich am Kopf [, denn] sie nennt ihn riesig [Dabei ist er eher klein|, obwohl er doch eher klein ist].
      - Dann ruft die Stimme „links“ [, und] $friend will schon los [Aber|, aber] $hero hält ihn fest [, denn] hier stimmt etwas nicht [, und] links riecht es <schlecht|verdächtig nach faulem Kohl>.
    choices:
      Genau das Gegenteil tun: $hero geht nach rechts [, denn] die Stimme redet verkehrt herum [, und] der Weg ist richtig [Da|, und da] ruft sie „ganz falsch“ [Sie|und] freut sich <sehr|unbändig> darüber.
      Fragen, ob Feuer heiß ist: $hero fragt, ob Feuer heiß ist [, und] die Stimme sagt Nein [Nun|, und nun] ist alles klar [, denn] sie redet verkehrt herum [Also|, also] gehen sie nach rechts.
      Das Ei wählen lassen: $hero legt das Ei hin [, und] es rollt nach rechts [Da|, und da] ruft die Stimme „ganz falsch“ [Aber|, aber] sie redet verkehrt herum [Also|, also] stimmt der Weg.
  - id: sleeper
    sprite: $sleeper_sprite
    is_optional: true
    paragraphs:
      - Bald hören sie ein Grollen [Aber|, aber] es ist kein Gewitter [Es ist|, sondern] ein $sleeper [Er schläft mitten im Weg|, der mitten im Weg schläft] [, und] er schnarcht <laut|gewaltig> [Alles wackelt|, sodass alles wackelt].
      - Das Ei hüpft in die Höhe [Es|und] fliegt durch die Luft [Dann|, dann] landet es auf ihm [Dort|, und dort] geht es auf und ab [, und] es ruft <froh|begeistert> „$sound“.
      - „Weck ihn nicht“, <sagt|flüstert> $friend [„Sonst|, „sonst] springt er auf [, und] das Ei fliegt weg [Also|, also] müssen wir leise sein [, und] darin bin ich <der Beste|ungeschlagener Weltmeister>.“
      - Dann tritt $friend auf eine Hupe [, und] beide halten die Luft an [Aber|, aber] der $sleeper schläft einfach weiter [Er|und] bestellt im Traum $snack [, und] das Ei rollt zum Rand.
    choices:
      Auf Zehenspitzen hinaufklettern: $hero klettert <leise|vorsichtig> hinauf [, und] man hört keinen Schritt [So|, und so] ist das Ei bald gerettet [Dann|, dann] geht es drüben hinunter [, und] der $sleeper träumt von Ameisen.
      Unten mit offenen Armen warten: $hero macht die Arme auf [$hero|und] wartet auf ein Schnarchen [Da|, und da] kommt ein <ganz großes|ungeheures> [, und] das Ei fliegt hoch [Aber|, aber] es landet genau richtig.
      Im Traum mit ihm reden: $hero redet ganz leise mit ihm [$hero|und] bittet um das Ei [Da|, und da] gibt er es her [Er|und] macht <nett|höflich> Platz [Dabei|, und dabei] wird er nicht einmal wach.
  - id: collector
    sprite: $collector_sprite
    paragraphs:
      - Sie essen gerade $snack [Da|, da] kommt ein $collector [Er sammelt runde Dinge|, der runde Dinge sammelt] [, und] er nimmt das Ei einfach mit [Also|, also] <rennen|verfolgen> sie <ihm nach|ihn bis zu seinem Haus>.
      - Bei ihm zu Hause liegen tausend Kugeln [, und] alle sehen <gleich|zum Verwechseln ähnlich> aus [, denn] er malt sie <weiß|jeden Morgen schneeweiß> an [Da|, und da] umarmt $friend eine Zwiebel [Er|und] nennt sie <„mein Kleines“|zärtlich „mein Kleines“>.
      - value: perseverance
        text: $hero prüft eine Kugel [Aber|, aber] es ist die falsche [Die nächste ist es|, und die nächste ist es] auch [Doch|, doch] $hero gibt nicht auf [$hero|und] prüft <noch|geduldig noch> hundert.
      - „Tut mir leid“, <sagt|stammelt> der $collector [„Ich|, „ich] bin <so oft allein|seit Jahren schrecklich einsam> [, und] Kugeln gehen nie weg [Sie|, sie] rollen nur manchmal [, und] jetzt finde ich es nicht mehr.“
      - value: kindness
        text: Er sieht <sehr traurig|ausgesprochen kläglich> aus [Also|, also] schimpft $hero nicht [$hero teilt|, sondern teilt] das letzte Brot [$hero|und] lädt ihn für morgen ein [Da|, und da] strahlt er<| übers ganze Gesicht>.
      - Draußen wird es spät [, und] das Ei hat nur noch wenig Zeit [Also|, also] bittet $hero um Ruhe [$hero|und] <sieht auf|betrachtet> den weißen Berg [, und] $friend <weint|schluchzt herzzerreißend> wegen der Zwiebel.
    choices:
      Das Ei beim Namen rufen: $hero ruft das Ei beim Namen [, und] jemand antwortet „$sound“ [Das|, und das] kommt aus einem Stiefel [, denn] da steckt das Ei [Also|, also] holen sie es heraus [Sie|und] ziehen weiter.
      Alle Kugeln kitzeln: $hero kitzelt alle Kugeln [, und] fast alle bleiben ernst [Aber|, aber] in der Badewanne lacht eine [Das|, und das] ist das Ei [Also|, also] trocknen sie es ab [Sie|und] ziehen weiter.
      Die wärmste Kugel suchen: $hero fühlt an allen Kugeln [, und] fast alle sind kalt [Aber|, aber] im Bett liegt eine warme [Das|, und das] ist das Ei [Also|, also] wecken sie es [Sie|und] ziehen weiter.
    question:
      prompt: Wo steckt das Ei zwischen all den Kugeln?
      options: [In einem Stiefel, In der Badewanne, Im Bett, Im Ofen]
      explanations:
        - $hero ruft, und die Antwort kommt aus einem Stiefel.
        - $hero kitzelt die Kugeln, und das Ei lacht in der Badewanne.
        - Die einzige warme Kugel liegt im Bett.
  - id: legs
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Auf einmal macht es knack [, und] ein Fuß schaut heraus [Dann|, dann] kommt noch einer [, und] das Ei steht auf [Es|und] testet <die neuen|neugierig seine nagelneuen> Beine [Dann|, und dann] <rennt|flitzt> es <los|wie eine Rakete davon>.
      - „Keine Panik“, <ruft|keucht> $friend [„Eier|, „denn Eier] können nicht laufen [Das|, das] weiß doch jeder [Also|, also] passiert das gar nicht [Aber|, aber] lauf bitte schneller [Sonst|, sonst] ist es weg.“
      - Das Ei sieht nichts [Seine Augen sind noch drinnen|, weil seine Augen noch drinnen sind] [Also|, also] <läuft|saust> es im Zickzack<| kreuz und quer durch die Gegend> [Es|und] tritt auf $friend [Dann|, dann] kommt es zurück [Es|und] tut es noch mal.
      - Jetzt rennt es zur Mauer [, und] die sieht <hart|ausgesprochen hart> aus [, und] $hero <läuft|hetzt mit ausgestreckten Armen> hinterher [Aber|, aber] das Ei ist schneller [, und] es fehlen nur noch zehn Schritte.
    choices:
      Ganz laut „$sound“ rufen: $hero ruft laut „$sound“ [, und] das Ei bleibt stehen [, denn] jemand spricht seine Sprache [Also|, also] hüpft es zurück [Dann|, dann] zieht es die Füße ein [Es|und] schläft <sofort|erschöpft> ein.
      Die Tasche vor die Mauer werfen: $hero wirft die Tasche [, und] sie landet vor der Mauer [Dort|, und dort] prallt das Ei ab [Es|und] fliegt heil zurück [Dann|, dann] zieht es <schnell|verlegen> die Füße ein.
      Stopptanz spielen: $hero ruft „Stopp“ [, und] das Ei steht still [, denn] das Spiel kennt jeder [Also|, also] sammeln sie es ein [Aber|, aber] $friend spielt auch mit [Er|und] muss getragen werden.
  - id: gap
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Da hinten ist schon $nest [Aber|, aber] davor liegt ein $gap [Er ist sehr tief|, der unheimlich tief ist] [Also|, also] wirft $friend einen Stein hinein [, und] jemand wirft ihn zurück.
      - Am Stein hängt ein Zettel [Er verbietet Steine|, der das Werfen von Steinen verbietet] [, und] es gibt eine Brücke [Aber|, aber] die macht gerade Urlaub [Sie|und] kommt erst am Montag wieder.
      - „Ich könnte springen“, <sagt|prahlt> $friend [„Darin|, „denn darin] bin ich Meister [Aber|, aber] ich bin zu satt [, und] heute ist Dienstag [Da|, und da] springe ich nie [Das|, das] liegt in der Familie.“
      - $hero sucht am Rand [Dort|, und dort] liegt ein langes Seil [, und] daneben liegt ein <alter|verbogener> Schirm [, und] das Ei klopft schon [Es hat es eilig|, weil es immer ungeduldiger wird].
    choices:
      Am Seil hinüberklettern: $hero wirft das Seil [, und] es hält drüben fest [Also|, also] klettern sie <langsam|vorsichtig> los [, und] $friend macht die Augen zu [Er|und] schreit noch lange [Dabei sind sie längst da|, obwohl sie längst da sind].
      Mit dem Schirm fliegen: $hero öffnet den Schirm [, und] schon heben sie ab [Sie|und] schweben wie eine Feder [, und] $friend hängt am Griff [Er|und] nennt das seinen besten Sprung.
      Mit einem Zettel um Hilfe bitten: $hero schreibt einen netten Zettel [$hero|und] lässt ihn fallen [Da|, und da] kommt eine <große|riesenhafte> Hand [Sie|und] trägt alle hinüber [Dann|, dann] winkt sie mit einem Finger.
  - id: farewell
    sprite: $friend_sprite
    is_optional: true
    paragraphs:
      - Sie sind schon fast am Ziel [Aber|, aber] $friend wird <immer|mit jedem Schritt> langsamer [Erst|, und erst] bindet er seine Schuhe [Dabei hat er gar keine|, obwohl er gar keine hat] [Dann|, dann] setzt er sich <hin|seufzend auf den Boden>.
      - „Ich muss etwas sagen“, <meint|murmelt> er [„Ich|, „denn ich] weiß nichts über Eier [Das|, das] hier ist mein erstes [, und] ich habe es so lieb [Darum|, darum] will ich nicht Tschüss sagen.“
      - Den Anfang wusste $hero schon [Aber|, aber] der Rest ist <neu|eine echte Überraschung> [, und] das Ei hat <zugehört|offenbar jedes Wort verstanden> [Es|, denn es] rollt zu $friend [Es|und] <lehnt|kuschelt> sich an ihn.
      - Eine Träne <fällt herunter|kullert langsam zu Boden> [Aber|, aber] das liegt <wohl nur|angeblich nur> am Staub [, und] bald wird es dunkel [Sie können also nicht bleiben|, sodass sie nicht bleiben können] [, und] $hero <will ihn trösten|überlegt fieberhaft, was ihn trösten könnte>.
    choices:
      $friend zum Onkel machen: $hero macht ihn zum Onkel [, und] ein Onkel kommt oft zu Besuch [Er|und] erzählt schlechte Witze [Da|, und da] springt $friend <auf|begeistert auf> [, denn] das kann er wirklich gut.
      $friend das Ei tragen lassen: $hero gibt ihm das Ei [, und] $friend trägt es stolz [Er|und] gibt ihm viele Tipps [Sie sind alle falsch|, die leider alle falsch sind] [Aber|, aber] das Ei hört gern zu.
      Ein Bild von allen dreien malen: $hero malt alle drei [$hero|und] schenkt ihm das Bild [, und] $friend schaut es lange an [, denn] das Ei ist gut getroffen [Dann|, und dann] steht er <froh|getröstet> auf.
  - id: nest
    sprite: $parent_sprite
    paragraphs:
      - Endlich sind sie am Nest [Dort|, und dort] wartet Papa $parent [Er|, und er] $parent_look [, und] seine Brille ist <schmutzig|furchtbar schmutzig> [Er|, und er] sitzt auf einer Melone [Er|und] singt ihr etwas vor.
      - „Geht weg“, <ruft|donnert> der Papa [„Mein|, „denn mein] Ei schläft gerade [, und] es ist ein <schönes|prächtiges> Ei [Es|, es] ist nur etwas grün [, und] es sagt heute gar nichts.“
      - value: courage
        text: Seine Stimme lässt alles beben [, und] $friend versteckt sich [, und] auch $hero hat Angst [Aber $hero geht|, geht aber] einen Schritt vor [, denn] das Ei braucht seinen Papa.
      - after: start
        variants:
          - Der Papa pustet mit aller Kraft [, und] das Ei fliegt hoch [Aber|, aber] es steckt in der Mütze [Die|, und die] wird zum Fallschirm [So|, und so] landet es ganz weich.
          - Der Papa pustet mit aller Kraft [, und] überall fliegen Steine [Aber|, aber] das Ei liegt im Topf [Also|, also] macht $hero den Deckel zu [, und] es macht nur pling.
          - Der Papa holt tief Luft [Aber|, aber] da riecht er die Socke [, und] ihm wird ganz <komisch|schwindelig> [Er|, und er] kann nicht mehr rufen [Also|, also] geht $hero näher heran.
      - Da macht das Ei knack [, und] es hat einen <langen|langen, gezackten> Riss [, denn] das Baby will heraus [Aber|, aber] Papa sieht nur die Melone [Also|, also] muss $hero jetzt etwas tun.
    choices:
      Dem Papa die Brille putzen: $hero putzt ihm die Brille [, und] er sieht die Melone [Dann|, dann] sieht er das Ei [Er|und] wird rot wie eine Tomate [, und] endlich umarmt er sein echtes Ei.
      Das Ei nach ihm rufen lassen: $hero hält das Ei hoch [, und] es ruft laut „$sound“ [Da|, und da] wird der Papa still [, denn] diese Stimme kennt er [, und] er umarmt es <fest|unter Tränen>.
      Die Melone heimlich austauschen: $hero wartet kurz ab [, und] $friend lenkt den Papa ab [So|, und so] klappt der Tausch [, und] der Papa spürt etwas Warmes [Seinem Ei geht es wohl besser|und findet, seinem Ei gehe es besser].
    question:
      prompt: Wie bekommt der Papa sein Ei zurück?
      options: [Er sieht es durch die saubere Brille, Er erkennt die Stimme, Es wird heimlich getauscht, Es kommt mit der Post]
      explanations:
        - $hero putzt die Brille, und er sieht endlich die Melone.
        - Das Ei ruft, und der Papa kennt diese Stimme.
        - $friend lenkt den Papa ab, und so klappt der Tausch.
  - id: ending
    sprite: $parent_sprite
    paragraphs:
      - value: teamwork
        text: Die Schale ist sehr hart [Also|, also] bildet $hero ein Team [, und] der Papa hält fest [, und] $friend klopft <leise|behutsam> [So|, und so] schaffen sie es zusammen.
      - Endlich geht das Ei auf [, und] heraus kommt ein kleines $baby [Es|, und es] $baby_action [Es|und] schaut alle <an|staunend an> [Dann|, dann] sagt es „$sound“ [, und] $friend fällt vor Freude um.
      - after: guard
        variants:
          - Der Papa mag den Namen Krümel [, denn] das Baby ist <klein|winzig> [, und] es will mit allen kuscheln [Es drückt sogar einen|, sogar mit einem] Stein [Es lernt ja noch|, weil es ja noch lernt].
          - Der Papa mag den Namen Kapitän [, denn] das Baby gibt schon Befehle [Erst|, erst] will es $snack [Dann|, dann] schickt es alle ins Bett [, und] keiner sagt etwas dagegen.
          - Der Papa mag den Namen Donner [, denn] das Baby hat Schluckauf [, und] man hört es sehr weit [Alle schauen nach oben|, sodass alle nach oben schauen] [, und] manche holen einen Schirm.
      - after: nest
        variants:
          - Jetzt sieht der Papa alles [Er|und] findet die Welt <schön|erstaunlich schön> [Also|, also] gibt er ein großes Fest [, und] zum Nachtisch gibt es Melone [Aber|, aber] er nimmt lieber nichts.
          - Seitdem singen die beiden zusammen [, und] ihr Lied ist <bekannt|weltberühmt> [, denn] es ist ganz leicht [Es|und] geht nur „$sound“ [, und] $hero sitzt immer in der ersten Reihe.
          - Der Papa merkt davon nie etwas [Aber|, aber] die Melone fehlt ihm [Also|, also] bringt $hero sie zurück [Nun|, und nun] hat das Baby eine Schwester [Sie ist grün und still|, die grün und sehr still ist].
      - $hero geht mit $friend nach Hause [, und] beide gähnen <laut|herzhaft> [Da|, doch da] fällt etwas von oben [Es|und] hüpft dreimal [, und] $friend schaut genau hin [Diesmal|, und diesmal] ist es eine Birne.
inference_questions:
  - prompt: Warum sitzt der Papa auf einer Melone?
    options: [Er sieht schlecht und hält sie für sein Ei, Er will sie am Abend essen, Sie ist ein Geschenk von $friend, Er hat keinen Stuhl]
    explanation: Seine Brille ist schmutzig. Darum findet er sein Ei nur etwas grün.
  - prompt: Wie viel weiß $friend über Eier?
    options: ["Viel weniger, als er sagt", Mehr als alle anderen, Genau so viel wie der Papa, So viel wie ein Arzt]
    explanation: Er sagt, dass er alles weiß. Aber am Anfang hält er das Ei für eine Birne.
