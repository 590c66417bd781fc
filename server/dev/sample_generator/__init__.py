"""A `NodeGenerator` that assembles stories from data files, for development without a model key."""

from dev.sample_generator.generator import SampleNodeGenerator

__all__ = ["SampleNodeGenerator"]
