from kivam.models import Locale, VerificationAction

TEMPLATES = {
    Locale.TR: "{code} Kıvam {purpose} kodunuzdur. Bu kodu kimseyle paylaşmayın.",
    Locale.EN: "{code} is your Kıvam code to {purpose}. Do not share it with anyone.",
}

PURPOSES = {
    VerificationAction.SIGN_IN: {Locale.TR: "giriş", Locale.EN: "sign in"},
    VerificationAction.CANCEL_APPOINTMENT: {
        Locale.TR: "randevu iptal veya değişiklik",
        Locale.EN: "cancel or move an appointment",
    },
    VerificationAction.PUBLISH_PROFILE: {Locale.TR: "profil yayınlama", Locale.EN: "publish your profile"},
    VerificationAction.CHANGE_PHONE: {Locale.TR: "numara değiştirme", Locale.EN: "change your phone number"},
    VerificationAction.CONFIRM_NEW_PHONE: {Locale.TR: "yeni numara doğrulama", Locale.EN: "confirm your new number"},
    VerificationAction.DELETE_ACCOUNT: {Locale.TR: "hesap silme", Locale.EN: "delete your account"},
}


def render_code_sms(*, code: str, action: VerificationAction, locale: Locale) -> str:
    return TEMPLATES[locale].format(code=code, purpose=PURPOSES[action][locale])
