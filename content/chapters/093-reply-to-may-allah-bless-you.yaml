id: 93
title:
  ar: الدعاء لمن قال بارك الله فيك
  en: Replying to “May Allah bless you”
topics: [people]
keywords:
  ar: [الرد على بارك الله فيك, الله يبارك فيك, من دعا لك بالبركة, رد الدعاء, البركة]
  en: [someone blesses you, returning a blessing, and you too, answer to a blessing, what to answer]
  latin: [barakallahu feek, barakallah fik, barakallahu feeki, wa feeka barakallah, barakallah ka jawab]
entries:
  - number: 204
    sources: [Ibn al-Sunni 278]
    uncheckedSources: [Ibn al-Sunni 278]
    items:
      - id: 2041
        text: >-
          وَفِيكَ بَارَكَ اللَّهُ.
        meaning: >-
          And may Allah bless you too.
