import io

from PIL import Image


def build_image(color="teal", *, size=(64, 48), image_format="JPEG"):
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()


async def upload_photo(client, check_id, kind="face", content=None):
    file = ("photo.jpg", build_image() if content is None else content, "image/jpeg")
    return await client.post(f"/checks/{check_id}/photos/{kind}", files={"file": file})
