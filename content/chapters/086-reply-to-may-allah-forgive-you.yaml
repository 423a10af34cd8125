id: 86
title:
  ar: الدعاء لمن قال غفر الله لك
  en: Replying to “May Allah forgive you”
topics: [people]
keywords:
  ar: [الرد على غفر الله لك, الله يغفر لك, من دعا لك بالمغفرة, رد الدعاء, جواب الدعاء بالمغفرة]
  en: [someone prays for your forgiveness, and you too, same to you, returning a prayer, what to answer]
  latin: [ghafarallahu lak, ghafar allah lak, wa laka, walak, maghfirat ki dua ka jawab]
entries:
  - number: 197
    sources: [Ahmad 20778]
    uncheckedSources: [Ahmad 20778]
    items:
      - id: 1971
        text: >-
          وَلَكَ.
        meaning: >-
          And you too.
        note:
          ar: >-
            تقال لمن قال: «غفر الله لك».
          en: Said to someone who says “May Allah forgive you”.
