from io import BytesIO

from PIL import Image


def build_image(size=(40, 30), image_format="PNG", **save_options):
    content = BytesIO()
    Image.new("RGB", size, "coral").save(content, image_format, **save_options)
    return content.getvalue()


def post_upload(member, name, content):
    return member.post("/uploads", files={"file": ("part", content)}, data={"name": name})


def upload_photo(member):
    return post_upload(member, "photo.png", build_image()).json()
