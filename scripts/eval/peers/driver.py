"""Converts a Marian checkpoint for the benchmark's peers, and runs CTranslate2 for startPeers.js."""

import json
import sys
import tempfile
import time
from pathlib import Path


def convert_to_ctranslate2(model_directory, output_directory):
    from ctranslate2.converters import TransformersConverter

    TransformersConverter(model_directory).convert(output_directory, quantization="int8")


def convert_to_onnx(model_directory, output_directory):
    from onnxruntime.quantization import quantize_dynamic
    from optimum.exporters.onnx import main_export

    onnx_directory = Path(output_directory, "onnx")
    onnx_directory.mkdir(parents=True)
    with tempfile.TemporaryDirectory() as export_directory:
        main_export(model_directory, export_directory, task="text2text-generation-with-past", do_validation=False)
        for name in ("config.json", "generation_config.json"):
            Path(output_directory, name).write_bytes(Path(export_directory, name).read_bytes())
        for name in ("encoder_model", "decoder_model_merged"):
            quantize_dynamic(
                Path(export_directory, f"{name}.onnx"),
                onnx_directory / f"{name}_quantized.onnx",
                per_channel=True,
                reduce_range=True,
                extra_options={"EnableSubgraph": True},
            )


def serve_ctranslate2(model_directory, converted_directory, thread_count, projection):
    import ctranslate2
    from sentencepiece import SentencePieceProcessor

    source_segmenter = SentencePieceProcessor(f"{model_directory}/source.spm")
    target_segmenter = SentencePieceProcessor(f"{model_directory}/target.spm")
    translator = ctranslate2.Translator(converted_directory, compute_type="int8", intra_threads=int(thread_count))
    for line in sys.stdin:
        request = json.loads(line)
        start_time = time.perf_counter()
        results = translator.translate_batch(
            [source_segmenter.encode(text, out_type=str) + ["</s>"] for text in request["sentences"]],
            beam_size=1,
            max_batch_size=request["batchSize"],
            use_vmap=projection == "target",
        )
        for result in results:
            target_segmenter.decode(result.hypotheses[0])
        response = {
            "durationMs": (time.perf_counter() - start_time) * 1000,
            "outputTokenCount": sum(len(result.hypotheses[0]) for result in results),
            "version": ctranslate2.__version__,
        }
        print(json.dumps(response), flush=True)


if __name__ == "__main__":
    globals()[sys.argv[1]](*sys.argv[2:])
