"""Verification and storage of incident photos."""

import hashlib
import logging
import os
import struct
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from werkzeug.utils import secure_filename

from stagewatch.api.parsing import MEGABYTE
from stagewatch.dependencies import get_dependencies
from stagewatch.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

MAX_PHOTO_BYTES = 15 * MEGABYTE
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (2560, 2560)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
# Pillow has no common base class for damaged pixel data and damaged EXIF tags.
DECODING_ERRORS = (
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
    Image.DecompressionBombError,
)


def derive_photo_key(incident_id: UUID, content: bytes) -> str:
    """Name a photo by its content, so that a repeated upload is recognised."""
    return f"{incident_id.hex}-{hashlib.sha256(content).hexdigest()[:16]}.jpg"


def convert_to_jpeg(content: bytes) -> bytes:
    """Decode `content`, apply its EXIF orientation, and encode it without metadata."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"The photo exceeds {MAX_PIXEL_COUNT} pixels")
            image.thumbnail(MAX_STORED_SIZE)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except DECODING_ERRORS as error:
        message = f"photo must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.INVALID_PHOTO, message) from error
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()


def write_photo(photo_key: str, content: bytes) -> None:
    """Write atomically and durably, because the phone deletes its copy after the response."""
    path = get_photo_path(photo_key)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            with temporary_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)
        flush_directory(path.parent)
    except OSError as error:
        raise convert_storage_error(error) from error


def flush_directory(directory: Path) -> None:
    """A rename survives a power failure only after its directory is flushed."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def read_photo(photo_key: str) -> bytes:
    try:
        return get_photo_path(photo_key).read_bytes()
    except OSError as error:
        raise convert_storage_error(error) from error


def get_photo_path(photo_key: str) -> Path:
    return get_dependencies().settings.photo_directory / secure_filename(photo_key)


def convert_storage_error(error: OSError) -> ApiError:
    logger.error("PHOTO_DIRECTORY is unavailable: %s", error)
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Photo storage is unavailable")
