import gc

from sqlalchemy.orm import configure_mappers

from storytrail.core.enums import Language
from storytrail.generation.blocklist import find_blocked_terms
from storytrail.leveling.frequency import load_zipf_table
from storytrail.leveling.tokenization import get_base_language


def warm_up_process() -> None:
    """Do at start-up the work that would otherwise stall the event loop during a request."""
    configure_mappers()
    for language in Language:
        load_zipf_table(get_base_language(language))
        find_blocked_terms("", language)
    # Without this, each full collection traverses the objects of every imported module.
    gc.collect()
    gc.freeze()
