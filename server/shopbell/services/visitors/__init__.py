"""The website bubble's visitors."""
