"""Every background job."""

from storytrail.account_deletion import tasks as account_deletion_tasks
from storytrail.auth import tasks as auth_tasks
from storytrail.exports import tasks as exports_tasks
from storytrail.practice_words import tasks as practice_words_tasks
from storytrail.stories import tasks as stories_tasks
from storytrail.subscriptions import tasks as subscriptions_tasks
from storytrail.usage_events import tasks as usage_events_tasks

JOBS = [
    *auth_tasks.JOBS,
    *usage_events_tasks.JOBS,
    *subscriptions_tasks.JOBS,
    *practice_words_tasks.JOBS,
    *stories_tasks.JOBS,
    *exports_tasks.JOBS,
    *account_deletion_tasks.JOBS,
]
