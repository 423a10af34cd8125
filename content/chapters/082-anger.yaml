id: 82
title:
  ar: دعاء الغضب
  en: When angry
topics: [distress]
keywords:
  ar: [العصبية, غضبان, معصب, الزعل, الغيظ, الانفعال, نرفزة, تهدئة النفس, غصہ]
  en: [anger, temper, rage, furious, calm down, annoyed, frustrated, mad]
  latin: [ghadab, gussa, gusse ki dua, ghussa, marah]
entries:
  - number: 193
    sources: [Bukhari 3282, Muslim 2610]
    items:
      - id: 1931
        aliases: [audhu billahi minash shaytanir rajim, auzubillah]
        text: >-
          أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ.
        meaning: >-
          I seek refuge in Allah from Satan, the outcast.
