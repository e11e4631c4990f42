export const notifications = {
  title: 'Bildirimler',
  titleWithUnread: 'Bildirimler, {{unreadCount}} okunmamış',
  unread: 'Okunmadı',
  markAllRead: 'Tümünü okundu işaretle',
  open: 'Aç',
  empty: {
    title: 'Henüz bildirim yok',
    client: 'Randevu onayları, hatırlatmalar ve yeni programlarınız burada görünür.',
    dietitian: 'Randevu istekleri, iptaller ve hatırlatmalar burada görünür.',
    findDietitian: 'Diyetisyen bul',
    openCalendar: 'Takvimi aç',
  },
  permission: {
    title: 'Bildirimler kapalı',
    message: 'Randevu hatırlatmalarını telefonunuzda görmek için bildirimlere izin verin.',
    allow: 'Bildirimleri aç',
    openSettings: 'Ayarları aç',
  },
};
