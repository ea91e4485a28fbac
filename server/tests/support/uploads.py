from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image

from tests.support.videos import build_voice_recording

CASE_DIRECTORY = Path(__file__).parents[3] / "cases" / "uploads"
ROTATE_90_DEGREES = 6


def build_image(size=(40, 30), image_format="PNG", **save_options):
    return encode_image(Image.new("RGB", size, "coral"), image_format, **save_options)


def post_upload(member, name, content, **fields):
    return member.post("/uploads", files={"file": ("part", content)}, data={"name": name, **fields})


def upload_photo(member):
    return post_upload(member, "photo.png", build_image()).json()


def upload_voice_message(member):
    return post_upload(member, "voice.m4a", build_voice_recording()).json()


def upload_document(member, content, name="artwork"):
    return post_upload(member, name, content, isDocument="true").json()


def read_upload_case(name):
    return (CASE_DIRECTORY / name).read_bytes()


def encode_image(image, image_format, **save_options):
    content = BytesIO()
    image.save(content, image_format, **save_options)
    return content.getvalue()


def build_position_metadata(orientation=1):
    """Options of `Image.save`. Every kind of metadata holds the text `GPS`."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = "GPS"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (38.0, 42.0, 0.0)
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "GPS datum"
    return {"exif": exif.tobytes(), "xmp": b"<GPSLatitude/>", "comment": "GPS"}


def download_image(member, upload, path_suffix=""):
    return Image.open(BytesIO(member.get(upload["url"] + path_suffix).content))
