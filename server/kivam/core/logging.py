import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the type and frames of each chained exception. Messages are omitted: they can quote personal data."""
    descriptions: list[dict[str, object]] = []
    exception: BaseException | None = exc_info[1]
    while exception is not None:
        frames = traceback.extract_tb(exception.__traceback__)
        descriptions.append(
            {
                "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
                "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        exception = exception.__cause__
    return descriptions


def configure_logging() -> None:
    """Write one JSON object per line. Libraries log from WARNING up, because their INFO lines contain URLs."""
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer], logger_factory=structlog.WriteLoggerFactory())

    handler = logging.StreamHandler()
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
