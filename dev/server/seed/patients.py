"""Invented patients, in families that share a phone number."""

from collections.abc import Iterator
from random import Random

from baari.core.clock import get_today
from baari.patients.models import Sex
from baari.patients.schemas import PatientIdentity
from baari.patients.service import create_patient
from dev.server.seed.clinic import CLINIC_ID

FAMILY_COUNT = 260

# Name, phone, age, sex.
NAMED_PATIENTS = (
    ("Asha Kulkarni", "9822054321", 52, Sex.FEMALE),
    ("Imran Qureshi", "9890011223", 9, Sex.MALE),
    ("Lakshmi Narayanan", "9850044556", 61, Sex.FEMALE),
    ("Kabir Sethi", "9860022334", 4, Sex.MALE),
    ("Farida Irani", "9823077889", 68, Sex.FEMALE),
    ("Tenzin Dolma", "9765033445", 11, Sex.FEMALE),
    ("प्रिया शिंदे", "9922066778", 29, Sex.FEMALE),
    ("Meera Joshi", "9822012345", 34, Sex.FEMALE),
    ("Aarav Joshi", "9822012345", 6, Sex.MALE),
)

# Surnames, female given names and male given names that occur together.
NAME_GROUPS = (
    (
        "Deshpande Pawar Bhosale Jadhav Gokhale Kale More Chavan Apte Sawant Gaikwad Ranade",
        "Sunita Vaishali Prachi Sayali Manasi Rutuja Shubhada Gauri Ketaki Smita Ira Anagha",
        "Rohan Vikram Ganesh Omkar Sachin Nikhil Prakash Tejas Mandar Atharva Dilip Sameer",
    ),
    (
        "Mehta Agarwal Shah Sharma Gupta Verma Jain Sen Iyer Reddy Shetty Pillai",
        "Ananya Kavita Riya Divya Pooja Nisha Saanvi Rekha Isha Shreya Tara Deepa",
        "Karan Arjun Rahul Aditya Vihaan Manish Rajesh Kabir Sanjay Dev Amit Naveen",
    ),
    (
        "Khan Sayyed Ansari Pathan Inamdar",
        "Ayesha Sana Fatima Zara Nazia",
        "Faisal Arif Zaid Salim Rehan",
    ),
    (
        "Fernandes Mathew D'Souza Thomas Gill",
        "Maria Anita Sarah Simran Grace",
        "Joseph Daniel Neil Ryan Alan",
    ),
)

# The age range of each member of a family, in the order in which they register.
MEMBER_AGE_RANGES = ((24, 66), (1, 15), (24, 80), (1, 15))


def generate_family(random: Random) -> Iterator[tuple[str, str, int, Sex]]:
    surnames, female_names, male_names = random.choices(NAME_GROUPS, weights=(6, 4, 1, 1))[0]
    surname = random.choice(surnames.split())
    phone = f"98{random.randrange(10**8):08}"
    given_names = [(name, Sex.FEMALE) for name in female_names.split()]
    given_names += [(name, Sex.MALE) for name in male_names.split()]
    members = random.sample(given_names, random.randint(1, len(MEMBER_AGE_RANGES)))
    for (given_name, sex), age_range in zip(members, MEMBER_AGE_RANGES, strict=False):
        yield f"{given_name} {surname}", phone, random.randint(*age_range), sex


def create_patients() -> None:
    random = Random("patients")
    family_members = [member for _ in range(FAMILY_COUNT) for member in generate_family(random)]
    for name, phone, age, sex in [*NAMED_PATIENTS, *family_members]:
        birth_year = get_today().year - age
        create_patient(
            CLINIC_ID, PatientIdentity(name=name, phone=phone, birth_year=birth_year, sex=sex)
        )
