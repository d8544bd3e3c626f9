const HUB = 'https://huggingface.co';
const ROOM_FOR_A_LARGE_MODEL = 4e9;

const SMOLLM2_TOKENIZER = {
  name: 'tokenizer.json',
  bytes: 2_104_556,
  sha256: '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
};

/** The publisher's own weights, which are repacked into GGUF after the download. */
function smolLm2(size, revision, { config, weights }) {
  const name = `SmolLM2-${size}-Instruct`;
  return {
    name,
    file: `${name}-Q8_0.gguf`,
    base: `${HUB}/HuggingFaceTB/${name}/resolve/${revision}`,
    sources: [
      { name: 'config.json', ...config },
      SMOLLM2_TOKENIZER,
      { name: 'model.safetensors', ...weights },
    ],
  };
}

export const MODELS = {
  default: {
    name: 'Qwen3.5-2B',
    file: 'Qwen3.5-2B-Q4_K_M.gguf',
    base: `${HUB}/unsloth/Qwen3.5-2B-GGUF/resolve/f6d5376be1edb4d416d56da11e5397a961aca8ae`,
    sources: [
      {
        name: 'Qwen3.5-2B-Q4_K_M.gguf',
        bytes: 1_280_835_840,
        sha256: 'aaf42c8b7c3cab2bf3d69c355048d4a0ee9973d48f16c731c0520ee914699223',
      },
    ],
  },
  medium: smolLm2('1.7B', '31b70e2e869a7173562077fd711b654946d38674', {
    config: {
      bytes: 908,
      sha256: '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea',
    },
    weights: {
      bytes: 3_422_777_952,
      sha256: 'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8',
    },
  }),
  small: smolLm2('360M', 'a10cc1512eabd3dde888204e902eca88bddb4951', {
    config: {
      bytes: 846,
      sha256: '224f72354f10d617a359cc82ad15a3c96e866b9b2ffadb81997eeea9e88e22ee',
    },
    weights: {
      bytes: 723_674_912,
      sha256: 'e6bffe7435d7ddc10fd3b9a9efd429dafbacb1cb17015fb5562664e7532bf86e',
    },
  }),
};

/** The embedded models to try, best first. The operator's own choice has no fallback. */
export function modelsToTry(aiModel, memoryBytes) {
  const key = aiModel?.toLowerCase();
  if (Object.hasOwn(MODELS, key)) return [MODELS[key]];
  if (aiModel) return [{ name: aiModel.split(/[\\/]/).at(-1), address: aiModel }];
  return memoryBytes < ROOM_FOR_A_LARGE_MODEL ? [MODELS.small] : [MODELS.default, MODELS.small];
}

export const isEnglishOnly = (modelName) => /smollm2/i.test(modelName);
