"""Real media files, generated for the tests, the demo data and the simulator's console."""

from collections.abc import Callable, Mapping, Sequence
from io import BytesIO
from typing import Any

import av
import docx
import numpy as np
import openpyxl
from av.container import OutputContainer
from numpy.typing import NDArray
from PIL import Image
from pillow_heif import register_heif_opener
from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

from dev import tone_speech
from dev.sample_pictures import draw_receipt, draw_tart
from shopbell.channels.outbound import MediaContent
from shopbell.services.media.file_types import DOCX, MP4, PDF, XLSX

VOICE_NOTE_TEXT = "How much is the lemon tart?"
MENU_TEXT = (
    "Catering menu\nThe breakfast box serves ten people.\nPlease order catering three days ahead."
)
RECEIPT_DETAILS = {"To": "Lemon Tree Bakery", "Memo": "Order 1042"}
PRICE_ROWS = (("Product", "Price"), ("Lemon tart", 28), ("Sourdough loaf", 7.5))
# By file extension: the container format, the codec and the MIME type.
AUDIO_FORMATS = {
    "ogg": ("ogg", "libopus", "audio/ogg"),
    "m4a": ("mp4", "aac", "audio/mp4"),
    "mp3": ("mp3", "libmp3lame", "audio/mpeg"),
    "wav": ("wav", "pcm_s16le", "audio/wav"),
}
VIDEO_FRAME_RATE = 10

Rows = Sequence[Sequence[Any]]

register_heif_opener()


def create_voice_note(text: str = VOICE_NOTE_TEXT, extension: str = "ogg") -> MediaContent:
    """Audio that the simulated transcription service transcribes as `text`."""
    return encode_audio(tone_speech.encode_text(text), extension)


def create_silence(seconds: float = 2, extension: str = "ogg") -> MediaContent:
    return encode_audio(np.zeros(int(seconds * tone_speech.SAMPLE_RATE), np.int16), extension)


def create_noise(seconds: float = 2, extension: str = "ogg") -> MediaContent:
    samples = np.random.default_rng(0).normal(0, 3000, int(seconds * tone_speech.SAMPLE_RATE))
    return encode_audio(samples.astype(np.int16), extension)


def create_photo(
    extension: str = "jpg", size: tuple[int, int] = (800, 600), **save_options: Any
) -> MediaContent:
    return encode_image(draw_tart(size), f"photo.{extension}", **save_options)


def create_receipt(
    amount: str = "$56.00", details: Mapping[str, str] = RECEIPT_DETAILS
) -> MediaContent:
    return encode_image(draw_receipt(amount, details), "receipt.png")


def create_video(
    speech: str | None = None,
    size: tuple[int, int] = (480, 360),
    metadata: dict[str, str] | None = None,
) -> MediaContent:
    """Two seconds of H.264, with `speech` as its sound track."""
    picture = draw_tart(size)
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream("h264", VIDEO_FRAME_RATE, {"preset": "ultrafast"})
        stream.codec_context.width, stream.codec_context.height = size
        if speech is not None:
            add_audio_stream(container, "aac", tone_speech.encode_text(speech))
        for index in range(2 * VIDEO_FRAME_RATE):
            frame = picture.rotate(3 * index, fillcolor=picture.getpixel((0, 0)))
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.encode(None))
    return MediaContent(data=output.getvalue(), mime=MP4, file_name="video.mp4")


def create_pdf(text: str = MENU_TEXT, page_count: int = 1) -> MediaContent:
    """`text` is repeated on each page, and limited to the characters of Windows-1252."""
    font = build_pdf_dictionary(
        Type=NameObject("/Font"),
        Subtype=NameObject("/Type1"),
        BaseFont=NameObject("/Helvetica"),
        Encoding=NameObject("/WinAnsiEncoding"),
    )
    lines = " ".join(f"<{line.encode('cp1252').hex()}> Tj T*" for line in text.splitlines())
    writer = PdfWriter()
    for _ in range(page_count):
        page = writer.add_blank_page(595, 842)
        page[NameObject("/Resources")] = build_pdf_dictionary(Font=build_pdf_dictionary(F1=font))
        contents = ContentStream(None, writer)
        contents.set_data(f"BT /F1 14 Tf 22 TL 60 770 Td {lines} ET".encode())
        page.replace_contents(contents)
    return save_file(writer.write, PDF, "menu.pdf")


def create_scanned_pdf(page_count: int = 1) -> MediaContent:
    """Photographed pages with no text layer."""
    page = draw_tart((400, 300))
    return encode_image(page, "scan.pdf", save_all=True, append_images=[page] * (page_count - 1))


def create_word_document(text: str = MENU_TEXT, table_rows: Rows = ()) -> MediaContent:
    document = docx.Document()
    for line in text.splitlines():
        document.add_paragraph(line)
    if table_rows:
        table = document.add_table(0, len(table_rows[0]))
        for values in table_rows:
            for cell, value in zip(table.add_row().cells, values, strict=True):
                cell.text = str(value)
    return save_file(document.save, DOCX, "menu.docx")


def create_spreadsheet(rows: Rows = PRICE_ROWS) -> MediaContent:
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return save_file(workbook.save, XLSX, "prices.xlsx")


def encode_audio(samples: NDArray[np.int16], extension: str) -> MediaContent:
    container_format, codec, mime = AUDIO_FORMATS[extension]
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        add_audio_stream(container, codec, samples)
    return MediaContent(data=output.getvalue(), mime=mime, file_name=f"voice-note.{extension}")


def add_audio_stream(container: OutputContainer, codec: str, samples: NDArray[np.int16]) -> None:
    stream = container.add_stream(codec, tone_speech.SAMPLE_RATE, layout="mono")
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = tone_speech.SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame) + stream.encode(None))


def encode_image(image: Image.Image, file_name: str, **save_options: Any) -> MediaContent:
    image_format = Image.registered_extensions()["." + file_name.rpartition(".")[2]]
    return save_file(
        lambda output: image.save(output, image_format, **save_options),
        Image.MIME[image_format],
        file_name,
    )


def build_pdf_dictionary(**values: Any) -> DictionaryObject:
    return DictionaryObject({NameObject(f"/{key}"): value for key, value in values.items()})


def save_file(save: Callable[[BytesIO], Any], mime: str, file_name: str) -> MediaContent:
    output = BytesIO()
    save(output)
    return MediaContent(data=output.getvalue(), mime=mime, file_name=file_name)
