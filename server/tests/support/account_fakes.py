class FakeMailer:
    pass


class FakePurchaseVerifier:
    pass


class FakeFileStorage:
    pass
