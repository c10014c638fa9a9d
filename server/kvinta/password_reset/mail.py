"""The mail has no user-supplied text, because anyone can sign up with another person's email."""

from kvinta.mail.mailer import Mail
from kvinta.users.models import Language, UserRow

SUBJECTS = {
    Language.SK: "Kvinta: kód na nastavenie nového hesla",
    Language.CS: "Kvinta: kód pro nastavení nového hesla",
    Language.EN: "Kvinta: your password reset code",
}
TEXT_TEMPLATES = {
    Language.SK: (
        "Dobrý deň,\n\n"
        "nové heslo si nastavíte zadaním tohto kódu v aplikácii Kvinta:\n\n"
        "{code}\n\n"
        "Kód platí {minutes} minút a dá sa použiť iba raz. Nikomu ho neposielajte.\n\n"
        "Ak ste o nové heslo nežiadali, tento e-mail ignorujte. Váš účet zostáva bez zmeny.\n"
    ),
    Language.CS: (
        "Dobrý den,\n\n"
        "nové heslo si nastavíte zadáním tohoto kódu v aplikaci Kvinta:\n\n"
        "{code}\n\n"
        "Kód platí {minutes} minut a lze ho použít jen jednou. Nikomu ho neposílejte.\n\n"
        "Pokud jste o nové heslo nežádali, tento e-mail ignorujte. Váš účet zůstává beze změny.\n"
    ),
    Language.EN: (
        "Hello,\n\n"
        "Enter this code in the Kvinta app to set a new password:\n\n"
        "{code}\n\n"
        "The code is valid for {minutes} minutes and works once. Do not share it with anyone.\n\n"
        "If you did not ask for a new password, ignore this email. Your account is unchanged.\n"
    ),
}


def build_reset_mail(user: UserRow, code: str, lifetime_minutes: int) -> Mail:
    text = TEXT_TEMPLATES[user.language].format(code=code, minutes=lifetime_minutes)
    return Mail(recipient=user.email, subject=SUBJECTS[user.language], text=text)
