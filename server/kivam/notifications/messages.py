"""The text of each notification. It can appear on a lock screen or in an SMS, so it has no health data."""

from datetime import datetime
from typing import NamedTuple

from kivam.core.clock import ISTANBUL
from kivam.models import Locale, NotificationKind


class NotificationText(NamedTuple):
    title: str
    body: str


MONTH_NAMES = {
    Locale.TR: [
        "Ocak",
        "Şubat",
        "Mart",
        "Nisan",
        "Mayıs",
        "Haziran",
        "Temmuz",
        "Ağustos",
        "Eylül",
        "Ekim",
        "Kasım",
        "Aralık",
    ],
    Locale.EN: [
        "January",
        "February",
        "March",
        "April",
        "May",
        "June",
        "July",
        "August",
        "September",
        "October",
        "November",
        "December",
    ],
}
DELETED_USER_NAMES = {Locale.TR: "Silinmiş kullanıcı", Locale.EN: "Deleted user"}

TEMPLATES = {
    NotificationKind.APPOINTMENT_REQUESTED: {
        Locale.TR: ("Yeni randevu isteği", "{name}, {start} için randevu istedi."),
        Locale.EN: ("New appointment request", "{name} requested {start}."),
    },
    NotificationKind.APPOINTMENT_CONFIRMED: {
        Locale.TR: ("Randevunuz onaylandı", "{name}, {start} randevunuzu onayladı."),
        Locale.EN: ("Appointment confirmed", "{name} confirmed your appointment on {start}."),
    },
    NotificationKind.APPOINTMENT_DECLINED: {
        Locale.TR: ("Talebiniz reddedildi", "{name}, {start} talebinizi kabul edemedi. Başka bir saat seçebilirsiniz."),
        Locale.EN: ("Request declined", "{name} could not accept your request for {start}. You can pick another time."),
    },
    NotificationKind.APPOINTMENT_EXPIRED: {
        Locale.TR: ("Talebin süresi doldu", "{name} ile {start} için talep zamanında yanıtlanmadı ve reddedildi."),
        Locale.EN: ("Request expired", "The request for {start} with {name} got no answer in time and was declined."),
    },
    NotificationKind.APPOINTMENT_CANCELLED: {
        Locale.TR: ("Randevu iptal edildi", "{name}, {start} randevusunu iptal etti."),
        Locale.EN: ("Appointment cancelled", "{name} cancelled the appointment on {start}."),
    },
    NotificationKind.APPOINTMENT_RESCHEDULED: {
        Locale.TR: ("Yeni saat onayınızı bekliyor", "{name}, randevusunu {start} saatine taşıdı."),
        Locale.EN: ("A new time needs your answer", "{name} moved their appointment to {start}."),
    },
    NotificationKind.FOLLOW_UP_BOOKED: {
        Locale.TR: ("Kontrol randevunuz oluşturuldu", "{name}, {start} için size randevu oluşturdu."),
        Locale.EN: ("Follow-up booked", "{name} booked an appointment for you on {start}."),
    },
    NotificationKind.REMINDER_H24: {
        Locale.TR: ("Randevu hatırlatması", "{name} ile {start} saatinde randevunuz var."),
        Locale.EN: ("Appointment reminder", "You have an appointment with {name} on {start}."),
    },
    NotificationKind.REMINDER_H1: {
        Locale.TR: ("Randevunuz yaklaşıyor", "{name} ile randevunuz {start} saatinde başlıyor."),
        Locale.EN: ("Your appointment starts soon", "Your appointment with {name} starts on {start}."),
    },
    NotificationKind.PROGRAM_ASSIGNED: {
        Locale.TR: ("Yeni programınız hazır", "{name} size bir program hazırladı."),
        Locale.EN: ("Your new program is ready", "{name} prepared a program for you."),
    },
    NotificationKind.PROGRAM_UPDATED: {
        Locale.TR: ("Programınız güncellendi", "{name} programınızda değişiklik yaptı."),
        Locale.EN: ("Program updated", "{name} made changes to your program."),
    },
    NotificationKind.TICKET_ANSWERED: {
        Locale.TR: ("Destek talebiniz yanıtlandı", "Destek ekibinin yanıtını okuyabilirsiniz."),
        Locale.EN: ("Support replied", "Your ticket has an answer from the support team."),
    },
}

# A closed app cannot learn of a cancellation, so a local reminder does not claim that the appointment stands.
LOCAL_REMINDER_BODIES = {
    Locale.TR: "{start} randevunuzun güncel durumunu görmek için dokunun.",
    Locale.EN: "Tap to see the current status of your appointment on {start}.",
}


def format_start(start: datetime, locale: Locale) -> str:
    local_start = start.astimezone(ISTANBUL)
    separator = " " if locale == Locale.TR else " at "
    return f"{local_start.day} {MONTH_NAMES[locale][local_start.month - 1]}{separator}{local_start:%H:%M}"


def render_notification(
    kind: NotificationKind, locale: Locale, *, other_party_name: str | None, start: datetime | None
) -> NotificationText:
    title, body = TEMPLATES[kind][locale]
    name = other_party_name or DELETED_USER_NAMES[locale]
    return NotificationText(title, body.format(name=name, start=start and format_start(start, locale)))


def render_local_reminder(kind: NotificationKind, locale: Locale, *, start: datetime) -> NotificationText:
    title, _ = TEMPLATES[kind][locale]
    return NotificationText(title, LOCAL_REMINDER_BODIES[locale].format(start=format_start(start, locale)))
