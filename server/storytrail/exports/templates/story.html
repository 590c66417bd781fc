<!doctype html>
{#- The page has no words of its own, so it suits every story language. #}
<html lang="{{ story.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ story.title }}</title>
  <style>
    @page { margin: 2cm; }
    body { max-width: 36em; margin: 2em auto; padding: 0 1em; color: #222; font: 14pt/1.6 Georgia, serif; }
    header, h2, footer { text-align: center; }
    h1 { margin-bottom: 0; font-size: 2em; line-height: 1.2; }
    h2 { margin-top: 2em; font-size: 1em; }
    header p, h2, footer { color: #595959; }
    section { break-inside: avoid; }
    footer { margin-top: 3em; font-size: 0.8em; }
    .choice { padding: 0.4em 0.9em; border: 1.5pt solid; border-radius: 0.6em; font-weight: bold; }
  </style>
</head>
<body>
  <header>
    <h1>{{ story.title }}</h1>
    <p>{{ profile.name }}</p>
  </header>
  {%- for node in story.nodes %}
  <section>
    <h2>{{ loop.index }}</h2>
    {%- for paragraph in node.text.split("\n\n") %}
    <p>{{ paragraph }}</p>
    {%- endfor %}
    {%- for choice in node.choices if choice.id == node.chosenChoiceId %}
    <p class="choice">→ {{ choice.label }}</p>
    {%- endfor %}
  </section>
  {%- endfor %}
  <footer>Storytrail</footer>
</body>
</html>
