id: 50
title:
  ar: فضل عيادة المريض
  en: The virtue of visiting the sick
topics: [sickness, people]
keywords:
  ar: [زيارة المريض, أجر زيارة المريض, ثواب العيادة, زيارة المستشفى, المرضى]
  en: [reward for visiting the sick, hospital visit, ill friend, patient, seventy thousand angels]
  latin: [iyadat al marid, ayadat ki fazilat, bimar pursi ka sawab, mareez, ziyarat al marid]
entries:
  - number: 149
    sources: [Ibn Majah 1442]
    items:
      - id: 1491
        kind: guidance
        text: >-
          قَالَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ: «إِذَا عَادَ الرَّجُلُ أَخَاهُ الْمُسْلِمَ مَشَى فِي خِرَافَةِ الْجَنَّةِ
          حَتَّى يَجْلِسَ، فَإِذَا جَلَسَ غَمَرَتْهُ الرَّحْمَةُ، فَإِنْ كَانَ غُدْوَةً صَلَّى عَلَيْهِ سَبْعُونَ أَلْفَ مَلَكٍ حَتَّى
          يُمْسِيَ، وَإِنْ كَانَ مَسَاءً صَلَّى عَلَيْهِ سَبْعُونَ أَلْفَ مَلَكٍ حَتَّى يُصْبِحَ».
        meaning: >-
          The Prophet (peace and blessings be upon him) said: “When a man visits his Muslim brother
          who is ill, he walks amid the harvest of Paradise until he sits down, and when he sits,
          mercy covers him. If it is morning, seventy thousand angels pray for him until he reaches
          the evening, and if it is evening, seventy thousand angels pray for him until he reaches
          the morning.”
