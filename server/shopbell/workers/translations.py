from celery import shared_task

from shopbell.services.translations import list_untranslated_templates, translate_text


@shared_task(name="translate_templates")
def translate_templates(language: str) -> None:
    """Each bot reply in `language` requests this task again until every template is translated."""
    for template in list_untranslated_templates(language):
        translate_text(template, language)
