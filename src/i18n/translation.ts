import { audio } from "./es/audio";
import { common } from "./es/common";
import { dictionary } from "./es/dictionary";
import { handwriting } from "./es/handwriting";
import { home } from "./es/home";
import { onboarding } from "./es/onboarding";
import { profile } from "./es/profile";
import { sync } from "./es/sync";
import { pronunciation } from "./es/pronunciation";
import { welcome } from "./es/welcome";

export const translation = {
  audio,
  common,
  dictionary,
  handwriting,
  home,
  onboarding,
  profile,
  sync,
  pronunciation,
  welcome,
};
