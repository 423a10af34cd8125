id: 83
title:
  ar: دعاء من رأى مبتلى
  en: Seeing someone afflicted
topics: [sickness, people]
keywords:
  ar: [رؤية المبتلى, أهل البلاء, مصاب, إعاقة, نعمة العافية, الحمد على الصحة]
  en: [someone suffering, affliction, disability, another’s misfortune, grateful for health, less fortunate]
  latin: [mubtala, musibat zada ko dekh kar, bimar ko dekh kar dua, afiyah, afiyat]
entries:
  - number: 194
    sources: [Tirmidhi 3432]
    items:
      - id: 1941
        text: >-
          الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي مِمَّا ابْتَلَاكَ بِهِ، وَفَضَّلَنِي عَلَى كَثِيرٍ مِمَّنْ خَلَقَ تَفْضِيلًا.
        meaning: >-
          All praise is for Allah, who has spared me what He has tested you with, and has greatly
          favoured me over many of those He has created.
