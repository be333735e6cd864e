from tended.schemas import ApiModel, Timestamp


class Subscription(ApiModel):
    is_pro: bool
    expires_at: Timestamp | None
