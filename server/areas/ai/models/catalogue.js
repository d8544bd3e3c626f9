// A model has one or more builds, best first. A build is a GGUF `file`, which is either among its
// `sources` or is repacked from them.
const HUB = 'https://huggingface.co';
const ROOM_FOR_A_LARGE_MODEL = 4e9;

const source = (name, bytes, sha256) => ({ name, bytes, sha256 });

const GRANITE = {
  name: 'Granite-3.3-2B-Instruct',
  builds: [
    {
      file: 'granite-3.3-2b-instruct-Q4_K_M.gguf',
      base: `${HUB}/ibm-granite/granite-3.3-2b-instruct-GGUF/resolve/7cdf86ccd1f1bb3491c9b7017b033f2e51367397`,
      sources: [
        source(
          'granite-3.3-2b-instruct-Q4_K_M.gguf',
          1_545_303_328,
          'ac71e9e32c0bea919b409c5918f69ca74339854b0319c5065e4e9fb6d95c4852',
        ),
      ],
    },
    {
      file: 'granite-3.3-2b-instruct-Q4_0.gguf',
      base: `${HUB}/ibm-granite/granite-3.3-2b-instruct/resolve/707f574c62054322f6b5b04b6d075f0a8f05e0f0`,
      repack: { bits: 4, bytes: 1.5e9 },
      sources: [
        source(
          'config.json',
          787,
          '9202d328d8368958aab7dad89a8e6aa35c250b3a2eedd2d8850ee0bcceca65f6',
        ),
        source(
          'tokenizer.json',
          3_476_578,
          '91168e938f05796aa6dcca7e485e4b30ab52785320c7a6391ecef86e6c84681e',
        ),
        source(
          'model-00001-of-00002.safetensors',
          4_999_999_840,
          '12880d33c0ad4726af5cf8c07406905f9b496253c58ee46f52be8bde8ccf2254',
        ),
        source(
          'model-00002-of-00002.safetensors',
          67_121_712,
          'a8757c5bf7627933e7fddbd9bab0533491b4dc0962820e0617f356ca1a379ffa',
        ),
      ],
    },
  ],
};

const SMOLLM2 = {
  name: 'SmolLM2-360M-Instruct',
  builds: [
    {
      file: 'SmolLM2-360M-Instruct-Q8_0.gguf',
      base: `${HUB}/HuggingFaceTB/SmolLM2-360M-Instruct/resolve/a10cc1512eabd3dde888204e902eca88bddb4951`,
      repack: { bits: 8, bytes: 0.39e9 },
      sources: [
        source(
          'config.json',
          846,
          '224f72354f10d617a359cc82ad15a3c96e866b9b2ffadb81997eeea9e88e22ee',
        ),
        source(
          'tokenizer.json',
          2_104_556,
          '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
        ),
        source(
          'model.safetensors',
          723_674_912,
          'e6bffe7435d7ddc10fd3b9a9efd429dafbacb1cb17015fb5562664e7532bf86e',
        ),
      ],
    },
  ],
};

export const MODELS = { default: GRANITE, small: SMOLLM2 };

/** The embedded models to try, best first. The operator's own choice has no fallback. */
export function modelsToTry(aiModel, memoryBytes) {
  const key = aiModel?.toLowerCase();
  if (Object.hasOwn(MODELS, key)) return [MODELS[key]];
  if (aiModel) return [{ name: aiModel.split(/[\\/]/).at(-1), address: aiModel }];
  return memoryBytes < ROOM_FOR_A_LARGE_MODEL ? [MODELS.small] : [MODELS.default, MODELS.small];
}

// As the models' cards name them.
const LANGUAGES = [
  [/smollm2/i, 'English'],
  [
    /granite-?3/i,
    'English Arabic Chinese Czech Dutch French German Italian Japanese Korean Portuguese Spanish',
  ],
];

/** The languages that a model writes, by its name here or at AI_URL; undefined if unknown. */
export const languagesOf = (modelName) =>
  LANGUAGES.find(([name]) => name.test(modelName))?.[1].split(' ');
