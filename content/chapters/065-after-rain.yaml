id: 65
title:
  ar: الذكر بعد نزول المطر
  en: After rain
topics: [nature]
keywords:
  ar: [بعد المطر, توقف المطر, انتهاء المطر, الشكر على المطر, بعد الغيث]
  en: [rain has stopped, after rainfall, thanks for rain, it rained, after the storm]
  latin: [baad al matar, barish ke baad ki dua, barish ka shukr, mutirna, setelah hujan]
entries:
  - number: 173
    sources: [Bukhari 846, Muslim 71]
    items:
      - id: 1731
        text: >-
          مُطِرْنَا بِفَضْلِ اللَّهِ وَرَحْمَتِهِ.
        meaning: >-
          We have been given rain by the grace of Allah and His mercy.
