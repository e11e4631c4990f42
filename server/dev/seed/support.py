from datetime import timedelta

from dev.seed.state import SeedState
from kivam.models import SupportTicket, TicketStatus


async def seed_support(state: SeedState) -> None:
    state.session.add_all(
        [
            SupportTicket(
                user_id=state.demo_client.id,
                subject="Görüşmede kameram açılmadı",
                message="Geçen haftaki online görüşmede diyetisyenim beni duydu ama göremedi. Ne yapmalıyım?",
                status=TicketStatus.ANSWERED,
                reply="Merhaba Deniz Hanım, telefonunuzun Ayarlar bölümünden Kıvam için kamera iznini açıp görüşmeye "
                "yeniden katılabilirsiniz. Sorun sürerse bize yazın, birlikte bakalım.",
                created_at=state.now - timedelta(days=6, hours=3),
                replied_at=state.now - timedelta(days=6),
            ),
            SupportTicket(
                user_id=state.demo_client.id,
                subject="Seans makbuzu",
                message="Özel sağlık sigortam için son seansın makbuzuna ihtiyacım var. Kimden istemeliyim?",
                created_at=state.now - timedelta(hours=14),
            ),
            SupportTicket(
                user_id=state.demo_dietitian.id,
                subject="Diploma doğrulaması",
                message="Diploma numaramı profilime ekledim. Doğrulama için başka bir şey göndermem gerekiyor mu?",
                status=TicketStatus.CLOSED,
                reply="Merhaba Elif Hanım, kaydınızı kontrol ettik. Doğrulama rozeti artık profilinizde görünüyor.",
                created_at=state.now - timedelta(days=40),
                replied_at=state.now - timedelta(days=39),
            ),
        ]
    )
