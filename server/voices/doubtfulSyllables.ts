/**
 * Syllable files that users of hanshanley/mandarin-tone-trainer reported as wrong or unclear. The
 * value is a character with that reading whose word file replaces it, or null when there is none.
 */
// prettier-ignore
export const DOUBTFUL_SYLLABLES: Record<string, string | null> = {
  cang2: null, ceng4: null, gai1: "该", gai2: null, gai3: "改", gai4: "盖",
  gei1: null, gei2: null, gei3: "给", gei4: null, jiang4: null, jiao1: "交",
  jie4: "借", ma2: "麻", ming4: "命", mou3: "某", nin2: "您", niu2: "牛",
  pao1: null, pin1: "拼", pin2: null, pou2: null, pou4: null, ran4: null,
  rang1: null, re1: null, ren4: "认", rong2: "容", rou1: null, ruan1: null,
  rui1: null, shu4: "束", tian3: null, tie2: null, wa1: null, wang1: null,
  xian3: "显", yan2: "严", zan1: null, zeng2: null, zhen2: null, zhen4: "阵",
  zhuan2: null,
};
