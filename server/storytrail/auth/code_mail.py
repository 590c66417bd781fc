"""The mail that carries a one-time code."""

from datetime import timedelta

from storytrail.auth.codes import CODE_LIFETIME
from storytrail.core.enums import Language
from storytrail.runtime.account_protocols import Mail

_ENGLISH_TEMPLATES = (
    "{code} is your Storytrail code",
    "Your Storytrail code is {code}\n\n"
    "Enter it in the app within {minutes} minutes. It works only once.\n\n"
    "If you didn’t ask for a code, you can ignore this email.\n",
)

# The subject and the text.
_TEMPLATES = {
    Language.EN_US: _ENGLISH_TEMPLATES,
    Language.EN_GB: _ENGLISH_TEMPLATES,
    Language.ES: (
        "{code} es tu código de Storytrail",
        "Tu código de Storytrail es {code}\n\n"
        "Escríbelo en la app en los próximos {minutes} minutos. Solo sirve una vez.\n\n"
        "Si no pediste un código, puedes ignorar este correo.\n",
    ),
    Language.FR: (
        "{code} est votre code Storytrail",
        "Votre code Storytrail est {code}\n\n"
        "Saisissez-le dans l’application d’ici {minutes} minutes. Il ne fonctionne qu’une fois.\n\n"
        "Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.\n",
    ),
    Language.DE: (
        "{code} ist dein Storytrail-Code",
        "Dein Storytrail-Code lautet {code}\n\n"
        "Gib ihn innerhalb von {minutes} Minuten in der App ein. Er gilt nur einmal.\n\n"
        "Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.\n",
    ),
    Language.PT: (
        "{code} é o seu código do Storytrail",
        "Seu código do Storytrail é {code}\n\n"
        "Digite-o no app em até {minutes} minutos. Ele só funciona uma vez.\n\n"
        "Se você não pediu um código, pode ignorar este e-mail.\n",
    ),
}


def build_code_mail(recipient: str, code: str, language: Language) -> Mail:
    subject, text = _TEMPLATES[language]
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    return Mail(
        recipient=recipient, subject=subject.format(code=code), text=text.format(code=code, minutes=minutes)
    )
