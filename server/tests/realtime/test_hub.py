from uuid import uuid4

from kivam.realtime.events import ResourceChanged
from kivam.realtime.hub import MAX_QUEUED_MESSAGE_COUNT, CloseCode, EventHub, Subscription

EVENT = ResourceChanged(user_ids=[uuid4()], resource="appointment", resource_id=uuid4())


def create_subscription(hub):
    subscription = Subscription()
    hub.add_subscription(EVENT.user_ids[0], subscription)
    return subscription


async def test_slow_socket_is_closed_without_delaying_the_others():
    hub = EventHub()
    slow_subscription, fast_subscription = create_subscription(hub), create_subscription(hub)

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        hub.dispatch_event(EVENT)
        fast_subscription.messages.get_nowait()

    assert slow_subscription.close_code.result() == CloseCode.TRY_AGAIN
    assert not fast_subscription.close_code.done()


async def test_unsubscribed_socket_gets_no_event():
    hub = EventHub()
    subscription = create_subscription(hub)
    hub.remove_subscription(EVENT.user_ids[0], subscription)

    hub.dispatch_event(EVENT)

    assert subscription.messages.empty()
