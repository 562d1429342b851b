/**
 * Hevy names its exercises in the phone's language. These patterns put the main
 * lifts and the equipment into English, in order. They meet words that have
 * lost a final s.
 */
// prettier-ignore
export const TRANSLATIONS = [
  ['(con )?barra ez', 'ez bar'],
  ['langhantel|bilanciere|barr[ae](?! fix| paralela)|штанга|杠铃|槓鈴|バーベル|바벨', 'barbell'],
  ['(press|squat|deadlift|row|curl|thrust|shrug) bar(?= $)', '$1 barbell'],
  ['kurzhantel|haltere?|mancuerna|manubrio?|dambıl|гантел[иь]|哑铃|啞鈴|ダンベル|덤벨', 'dumbbell'],
  ['maschine|máquina|macchina|makine|тренажёр', 'machine'],
  ['kabelzug|polea|poulie', 'cable'],
  ['con peso añadido|ağırlıklı', 'weighted'],
  ['inclinad[ao]', 'incline'],
  ['en declive|declinad[ao]', 'decline'],
  ['sentad[ao]|oturarak', 'seated'],
  ['de pie|ayakta', 'standing'],
  ['acostado', 'lying'],
  ['r[ou]mano|romeno|roumain|rumeno', 'romanian'],
  ['bankdrücken|développé couché|supino( reto)?|press de banca|panca piana|жим лёжа|卧推|平板臥推|ベンチプレス|벤치 ?프레스', 'bench press'],
  ['kniebeugen?|agachamento|sentadilla|присед(ания)?|深蹲|スクワット|스쿼트', 'squat'],
  ['kreuzheben|soulevé de terre|levantamento terra|peso muerto|stacco da terra|становая тяга|硬拉|硬舉|デッドリフト|데드리프트', 'deadlift'],
  ['press de hombro', 'overhead press'],
  ['press de pierna', 'leg press'],
  ['curl de pierna', 'leg curl'],
  ['extensión de pierna', 'leg extension'],
  ['curl de bícep', 'curl'],
  ['curl martillo', 'hammer curl'],
  ['muñeca', 'wrist'],
  ['elevación de gemelo', 'calf raise'],
  ['elevación laterale?', 'lateral raise'],
  ['empuje de cadera', 'hip thrust'],
  ['jalón al pecho', 'lat pulldown'],
  ['remo( incline)?', 'row'],
  ['apertura', 'fly'],
  ['zancada', 'lunge'],
  ['dominada|barfik', 'pullup'],
  ['flexione|şınav', 'pushup'],
  ['con', 'with']
];
