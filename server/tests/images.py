from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(user, incident, content):
    data = {"photo": (BytesIO(content), "photo.jpg")}
    return user.client.put(f"/incidents/{incident['id']}/photo", data=data)
