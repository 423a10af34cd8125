id: 102
title:
  ar: التكبير والتسبيح في سير السفر
  en: Going uphill and downhill on a journey
topics: [travel]
keywords:
  ar: [الصعود, النزول, صعود الجبل, مرتفع, منحدر, الإقلاع, الهبوط, طلعة, نزلة]
  en: [climbing, ascending, descending, hill, mountain, valley, take-off, hiking]
  latin: [bulandi par charhna, utarte waqt, charhai, utrai, safar mein takbir]
entries:
  - number: 214
    # vowel: the verb is صَعِدَ يَصْعَدُ, with a kasra on the ayn in the past tense; صَعَدْنَا is an error that four witnesses share.
    sources: [Bukhari 2993]
    items:
      - id: 2141
        kind: guidance
        text: >-
          قَالَ جَابِرٌ رَضِيَ اللَّهُ عَنْهُ: «كُنَّا إِذَا صَعِدْنَا كَبَّرْنَا، وَإِذَا نَزَلْنَا سَبَّحْنَا».
        meaning: >-
          Jabir (may Allah be pleased with him) said: “When we went up we would say ‘Allah is the
          Greatest’, and when we went down we would say ‘Glory be to Allah’.”
        note:
          ar: التكبير قول «اللَّهُ أَكْبَرُ»، والتسبيح قول «سُبْحَانَ اللَّهِ».
          en: The words are “Allāhu akbar” going up and “Subḥānallāh” going down.
