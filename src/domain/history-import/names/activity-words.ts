import { foldText } from '@/lib/text-search';
import { plainWords } from '@/lib/plain-text';

/**
 * A test for any of some whole words, or for any of some parts of words in
 * languages that are written without spaces. Hevy translates its names.
 */
function mentions(words: string, parts: string): (name: string) => boolean {
  const pattern = new RegExp(foldText(` (${words}) |${parts}`));
  return name =>
    pattern.test(
      ` ${plainWords(name.replace(/([a-z])([A-Z])/g, '$1 $2')).join(' ')} `
    );
}

export const isTreadmill = mentions(
  'treadmill|laufband|tapis|esteira|passadeira|cinta|caminadora|loopband|löpband|bieżnia|koşu bandı|беговая дорожка',
  '跑步机|跑步機|トレッドミル|ランニングマシン|러닝머신|트레드밀'
);

const namesRunning = mentions(
  'runs?|running|jog|jogging|lauf|laufen|joggen|course|courir|corrida|correr|carrera|corsa|hardlopen|löpning|løb|løping|juoksu|bieg|bieganie|běh|koşu|бег|біг',
  '跑步|ランニング|달리기|러닝'
);

/** What else is done on a treadmill, or shares a word with running. */
const namesOtherCardio = mentions(
  'walk|walking|hike|hiking|ruck|bike|cycling|ride|velo|bici|ski|skiing|sled|farmers?|elliptical|gehen|marche|caminhada|caminar|caminata|camminata|ходьба',
  '步行|ウォーキング|걷기'
);

export function isRunning(name: string): boolean {
  return (namesRunning(name) || isTreadmill(name)) && !namesOtherCardio(name);
}

const namesAssistance = mentions(
  'assist|assisted|ass?istid[ao]s?|assistée?s?|assistit[aeio]|assistiert[a-z]*|unterstütz[a-z]*|geassisteerde?|destekli|yardımlı|wspomagan[a-z]*|поддержкой|помощью|гравитроне?',
  '辅助|輔助|アシスト|補助|어시스트|어시스티드'
);

const namesBand = mentions('bands?|banded|banda|élastique', '弹力带|バンド');
const namesPullUp = mentions(
  '(pull|chin|muscle) ?ups?|klimmzuge?|dominadas?|tractions?',
  '引体向上|懸垂'
);

/** Whether the weight logged under this name is help, not load. */
export function isAssisted(name: string): boolean {
  return namesAssistance(name) || (namesBand(name) && namesPullUp(name));
}
