"""The three RapidOCR models, called one at a time on one thread."""

from functools import cache

import cv2
import numpy as np
import onnxruntime
from cv2.typing import MatLike
from numpy.typing import NDArray
from onnxruntime.datasets import get_example
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_cls import TextClsOutput
from rapidocr.ch_ppocr_det import TextDetOutput
from rapidocr.ch_ppocr_rec import TextRecOutput
from rapidocr.ch_ppocr_rec.typings import WordInfo

from tsideb.extraction.text_boxes import Reading

Corners = NDArray[np.float64]

LINE_HEIGHT = 48
ENGINE_PARAMETERS = {
    "Global.log_level": "error",
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "Global.return_word_box": True,
    "EngineConfig.onnxruntime.intra_op_num_threads": 1,
    "EngineConfig.onnxruntime.inter_op_num_threads": 1,
    "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
    "Det.limit_side_len": 32,
    "Det.use_dilation": False,
    "Det.box_thresh": 0.4,
    "Rec.rec_img_shape": [3, LINE_HEIGHT, LINE_HEIGHT],
}


def _flush_denormals() -> None:
    """Treat denormal floats as zero, without which the detection model takes 2.4 times as long.

    ONNX Runtime applies this option of a process's first session to the calling thread. RapidOCR has no
    parameter for it, so that first session is one on ONNX Runtime's example model.
    """
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.add_session_config_entry("session.set_denormal_as_zero", "1")
    onnxruntime.InferenceSession(get_example("sigmoid.onnx"), options)


@cache
def _get_engine() -> RapidOCR:
    cv2.setNumThreads(1)
    _flush_denormals()
    return RapidOCR(params=ENGINE_PARAMETERS)


def detect_lines(pixels: MatLike) -> list[Corners]:
    """Return four corners for each line of text, at the resolution of `pixels`."""
    output = _get_engine()(pixels, use_det=True, use_cls=False, use_rec=False)
    if not isinstance(output, TextDetOutput) or output.boxes is None:
        return []
    return list(output.boxes.astype(np.float64))


def is_upside_down(line_pixels: MatLike) -> bool:
    output = _get_engine()(line_pixels, use_det=False, use_cls=True, use_rec=False)
    return isinstance(output, TextClsOutput) and any(angle == "180" for angle, _ in output.cls_res or [])


def recognize_line(line_pixels: MatLike) -> Reading:
    output = _get_engine()(line_pixels, use_det=False, use_cls=False, use_rec=True)
    if isinstance(output, TextRecOutput) and output.txts and output.txts[0]:
        word_info: object = output.word_results[0]
        if isinstance(word_info, WordInfo):
            return Reading(output.txts[0], tuple(word_info.confs))
    return Reading("", ())
