"""The PurchaseVerifier that asks the store in which a purchase was made."""

from storytrail.adapters.app_store import AppStoreClient
from storytrail.adapters.google_play import GooglePlayClient
from storytrail.core.enums import Store
from storytrail.runtime.account_protocols import Purchase


class StorePurchaseVerifier:
    def __init__(self, app_store: AppStoreClient, google_play: GooglePlayClient) -> None:
        self._app_store = app_store
        self._google_play = google_play

    async def read_purchase(self, store: Store, purchase_token: str) -> Purchase | None:
        client = self._app_store if store == Store.APP_STORE else self._google_play
        return await client.read_purchase(purchase_token)

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        # On the App Store the device finishes the transaction.
        if purchase.store == Store.GOOGLE_PLAY:
            await self._google_play.acknowledge_purchase(purchase)

    async def cancel_purchase(self, store: Store, external_id: str) -> None:
        # On the App Store only the buyer can cancel.
        if store == Store.GOOGLE_PLAY:
            await self._google_play.cancel_purchase(external_id)
