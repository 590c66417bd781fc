"""Enumerations that several packages share."""

from enum import StrEnum


class Language(StrEnum):
    EN_US = "en-US"
    EN_GB = "en-GB"
    ES = "es"
    FR = "fr"
    DE = "de"
    PT = "pt"


class Theme(StrEnum):
    SPACE = "space"
    OCEAN = "ocean"
    JUNGLE = "jungle"
    CASTLE = "castle"
    CITY = "city"
    MYSTERY = "mystery"


class StoryValue(StrEnum):
    KINDNESS = "kindness"
    CURIOSITY = "curiosity"
    PERSEVERANCE = "perseverance"
    HONESTY = "honesty"
    COURAGE = "courage"
    TEAMWORK = "teamwork"


class HeroPronoun(StrEnum):
    SHE = "she"
    HE = "he"
    THEY = "they"


class Plan(StrEnum):
    INDIVIDUAL = "individual"
    FAMILY = "family"


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"
